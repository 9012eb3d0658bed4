import type { ImportColumn, ImportOptions } from '@advocate-diary/domain/lists/import/layout'
import type { ImportReading } from '@advocate-diary/domain/lists/import/read'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { space } from '@/src/constants/metrics'
import { AppText } from '../../kit/AppText'
import { ChoicePicker } from '../../kit/ChoicePicker'
import { Row } from '../../kit/Row'

type Props = { reading: ImportReading; options: ImportOptions; onChange: (options: ImportOptions) => void }

const MOST_LINES_NAMED = 8

/** How the lines were read, with a way to change each guess. */
export function ReadingOptions({ reading, options, onChange }: Props): ReactNode {
    const { t } = useTranslation()
    const { columns, header, splitCodes, repeats, skippedLines } = reading
    const nameOf = ({ index, heading }: ImportColumn): string =>
        index < 0 ? t('listField.wholeLine') : (heading ?? t('listField.columnNumber', { number: index + 1 }))
    const lines = skippedLines.slice(0, MOST_LINES_NAMED).join(', ') + (skippedLines[MOST_LINES_NAMED] ? '…' : '')
    const notes = [
        reading.drafts.length === 0 && t('listField.noLabels'),
        repeats > 0 && t('listField.repeats', { count: repeats }),
        skippedLines.length > 0 && t('listField.skipped', { count: skippedLines.length, lines }),
    ].filter(Boolean)
    const asksHeader = header || options.header === false || columns.length > 1
    return (
        <>
            {columns.length > 1 && (
                <ChoicePicker
                    label={t('listField.column')}
                    hint={reading.unclear ? t('listField.columnUnclear') : undefined}
                    choices={columns.map((one) => ({ id: String(one.index), label: `${nameOf(one)}: ${one.example}` }))}
                    value={String(reading.column)}
                    onChange={(index) => onChange({ column: Number(index) })}
                />
            )}
            {(asksHeader || reading.canSplitCodes) && (
                <View style={styles.switches}>
                    {asksHeader && (
                        <Row
                            mark="switch"
                            label={t('listField.hasHeader')}
                            checked={header}
                            onPress={() => onChange({ header: !header })}
                        />
                    )}
                    {reading.canSplitCodes && (
                        <Row
                            mark="switch"
                            label={t('listField.splitCodes')}
                            detail={t('listField.splitCodesDetail')}
                            checked={splitCodes}
                            onPress={() => onChange({ splitCodes: !splitCodes })}
                        />
                    )}
                </View>
            )}
            {notes.length > 0 && (
                <AppText variant="detail" tone="secondary">
                    {notes.join(' ')}
                </AppText>
            )}
        </>
    )
}

const styles = StyleSheet.create({ switches: { marginHorizontal: -space.gutter } })
