import { FILE_LIMITS } from '@advocate-diary/domain/caseImport/files/limits'
import { Refusal } from '@advocate-diary/domain/refusal'
import { router } from 'expo-router'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDiary } from '@/src/data/hooks/useDiary'
import { pickFile } from '@/src/platform/pickFile'
import { ActionButton } from '../kit/ActionButton'
import { Banner } from '../kit/Banner'
import { Group } from '../kit/Group'
import { Page } from '../kit/Page'
import { Row } from '../kit/Row'
import { TextField } from '../kit/TextField'
import type { PastImport } from './imports'
import { type OpenFile, openFile } from './openFile'
import { RecentImports, summaryOf } from './RecentImports'
import { pause } from './useWork'

type Props = { done: PastImport | undefined; onOpen: (file: OpenFile) => void; onUndone: () => void }

/** Leaves this screen first, so that its tab does not open on it again. */
function goToToday(): void {
    if (router.canDismiss()) router.dismissAll()
    router.navigate('/')
}

export function ChooseSource({ done, onOpen, onUndone }: Props): ReactNode {
    const { t } = useTranslation()
    const diary = useDiary()
    const [pasted, setPasted] = useState('')
    const [reading, setReading] = useState(false)
    const [problem, setProblem] = useState<string>()
    const fail = (error: unknown): void =>
        setProblem(error instanceof Refusal ? error.message : t('caseImport.unreadable'))
    const open = async (name: string, source: Uint8Array | string): Promise<void> => {
        setProblem(undefined)
        setReading(true)
        await pause()
        await openFile(diary, name, source).then(onOpen, fail)
        setReading(false)
    }
    // One byte past the limit is enough for the reader to refuse the file.
    const choose = (): void =>
        void pickFile(FILE_LIMITS.bytes + 1).then((file) => file && open(file.name, file.bytes), fail)
    return (
        <Page title={t('caseImport.title')} back="/cases" top={!!problem && <Banner tone="error" message={problem} />}>
            {done && (
                <Banner
                    message={t('caseImport.done', { summary: summaryOf(done) })}
                    action={{ label: t('kit.goToToday'), onPress: goToToday }}
                />
            )}
            <Group footnote={t('caseImport.later')}>
                <Row icon="university" label={t('caseImport.ecourts')} detail={t('caseImport.ecourtsHow')} />
                <Row icon="table" label={t('caseImport.spreadsheet')} detail={t('caseImport.spreadsheetHow')} />
            </Group>
            <ActionButton icon="file-text-o" label={t('caseImport.choose')} busy={reading} onPress={choose} />
            <Group padded>
                <TextField
                    multiline
                    label={t('caseImport.paste')}
                    hint={t('caseImport.pasteHow')}
                    value={pasted}
                    autoCorrect={false}
                    spellCheck={false}
                    style={{ maxHeight: 132 }}
                    onChangeText={setPasted}
                />
                {!!pasted.trim() && (
                    <ActionButton
                        kind="plain"
                        label={t('caseImport.preview')}
                        busy={reading}
                        onPress={() => open(t('caseImport.pasted'), pasted)}
                    />
                )}
            </Group>
            <RecentImports onUndone={onUndone} />
        </Page>
    )
}
