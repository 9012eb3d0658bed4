import type { CaseRow } from '@advocate-diary/domain/caseImport/caseRow'
import type { Column, ColumnChoices } from '@advocate-diary/domain/caseImport/columns/layout'
import { mayRepeat, ROLES, type Role } from '@advocate-diary/domain/caseImport/columns/roles'
import type { PlannedCase } from '@advocate-diary/domain/caseImport/plan/plan'
import { Fragment, type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { i18n } from '@/src/locales/i18n'
import { ActionButton } from '../../kit/ActionButton'
import { AppText } from '../../kit/AppText'
import { ChoicePicker } from '../../kit/ChoicePicker'
import { Field } from '../../kit/Field'
import { joinFacts } from '../../kit/facts'
import { Group } from '../../kit/Group'
import { Panel } from '../../kit/Panel'
import { Row } from '../../kit/Row'
import { Segments } from '../../kit/Segments'

type Choosing = { choices: ColumnChoices; onChange: (choices: ColumnChoices) => void }
type Props = Choosing & { columns: readonly Column[] }

const ORDERS = ['dayFirst', 'monthFirst'] as const

/** What a diary can hardly do without. */
const NEEDED: [Role, (row: CaseRow) => unknown][] = [
    ['caseNumber', ({ caseNumber, cnr }) => caseNumber ?? cnr],
    ['title', ({ title }) => title],
    ['court', ({ court }) => court],
    ['nextDate', ({ dates }) => dates.nextDate],
]

function nameOf({ heading, index }: Column): string {
    return heading || i18n.t('caseImport.column', { number: index + 1 })
}

function OrderChoice({ column, choices, onChange }: Choosing & { column: Column }): ReactNode {
    const { t } = useTranslation()
    if (!column.dates) return null
    const label = t('caseImport.orderOf', { column: nameOf(column) })
    const asking = column.dates.from === 'mixed'
    return (
        <Field label={label} error={asking ? t('caseImport.mixedOrder') : undefined}>
            <Segments
                label={label}
                choices={ORDERS.map((id) => ({ id, label: t(`caseImport.order.${id}`) }))}
                value={asking ? null : column.dates.order}
                onChange={(order) => onChange({ ...choices, orders: { ...choices.orders, [column.index]: order } })}
            />
        </Field>
    )
}

function ColumnsPanel({ columns, onClose, ...choosing }: Props & { onClose: () => void }): ReactNode {
    const { t } = useTranslation()
    const { choices, onChange } = choosing
    const roles = ROLES.map((id) => ({ id, label: t(`caseImport.role.${id}`) }))
    const give = (index: number, role: Role): void => {
        const others = Object.entries(choices.roles ?? {}).filter(([, other]) => other !== role || mayRepeat(role))
        onChange({ ...choices, roles: { ...Object.fromEntries(others), [index]: role } })
    }
    return (
        <Panel
            title={t('caseImport.columns')}
            subtitle={t('caseImport.remembered')}
            onClose={onClose}
            footer={<ActionButton label={t('kit.done')} onPress={onClose} />}
        >
            {columns.map((column) => (
                <Fragment key={column.index}>
                    <ChoicePicker
                        label={nameOf(column)}
                        hint={t('caseImport.example', { text: column.example.slice(0, 80) })}
                        choices={roles}
                        value={column.role}
                        onChange={(role) => give(column.index, role)}
                    />
                    <OrderChoice column={column} {...choosing} />
                </Fragment>
            ))}
        </Panel>
    )
}

/** Says how the columns were read, and lets the user change it. */
export function Columns({ columns, cases, ...choosing }: Props & { cases?: readonly PlannedCase[] }): ReactNode {
    const { t } = useTranslation()
    const [open, setOpen] = useState(false)
    const roles = new Set(columns.map(({ role }) => role))
    const listed = (key: string, test: (column: Column) => boolean): string[] => {
        const names = columns.filter(test).map(nameOf).join(', ')
        return names ? [t(`caseImport.listed.${key}`, { names })] : []
    }
    const read = ROLES.filter((role) => roles.has(role) && role !== 'extra' && role !== 'none')
    const lines = [
        ...ORDERS.flatMap((order) => listed(order, ({ dates }) => dates?.order === order && dates.from !== 'mixed')),
        ...listed('extra', ({ role }) => role === 'extra'),
        ...listed('none', ({ role }) => role === 'none'),
    ]
    const lacking = NEEDED.filter(([role, has]) => !roles.has(role) && cases?.every(({ row }) => !has(row))).map(
        ([role]) => t(`caseImport.role.${role}`),
    )
    return (
        <>
            <Group>
                <Row
                    label={t('caseImport.columns')}
                    detail={joinFacts(...read.map((role) => t(`caseImport.role.${role}`)))}
                    mark="chevron"
                    onPress={() => setOpen(true)}
                >
                    {lines.map((line) => (
                        <AppText key={line} variant="detail" tone="secondary">
                            {line}
                        </AppText>
                    ))}
                    {lacking.length > 0 && (
                        <AppText variant="label" tone="warning">
                            {t('caseImport.listed.lacking', { names: lacking.join(', ') })}
                        </AppText>
                    )}
                </Row>
            </Group>
            {columns.map(
                (column) =>
                    !open &&
                    column.dates?.from === 'mixed' && <OrderChoice key={column.index} column={column} {...choosing} />,
            )}
            {open && <ColumnsPanel columns={columns} {...choosing} onClose={() => setOpen(false)} />}
        </>
    )
}
