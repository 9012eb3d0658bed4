import { lazy, type ReactNode, Suspense } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { space } from '@/src/constants/metrics'
import { usePalette } from '@/src/modules/kit/appearance'
import { IconButton } from '@/src/modules/kit/IconButton'
import { Spinner } from '@/src/modules/kit/Spinner'
import { BesideList } from '@/src/modules/kit/TwoPane'

// Loaded on first use, to keep it out of the web's first screen.
const CaseView = lazy(async () => ({ default: (await import('@/src/modules/cases/detail/CaseView')).CaseView }))

type Props = { caseId: string | null; onClose: () => void; children: ReactNode }

/** Gives the day's list the whole width until a case is opened beside it. */
export function CaseBeside({ caseId, onClose, children }: Props): ReactNode {
    const { t } = useTranslation()
    const palette = usePalette()
    const { top } = useSafeAreaInsets()
    return (
        <View style={[styles.panes, { backgroundColor: palette.page }]}>
            <View style={styles.pane}>{children}</View>
            {!!caseId && (
                <View style={[styles.pane, styles.aside, { borderColor: palette.border }]}>
                    <BesideList value={true}>
                        <Suspense fallback={<Spinner />}>
                            <CaseView key={caseId} caseId={caseId} onDeleted={onClose} />
                        </Suspense>
                    </BesideList>
                    <View style={[styles.close, { top: top + space.xs }]}>
                        <IconButton icon="times" tone="secondary" name={t('hearings.closeCase')} onPress={onClose} />
                    </View>
                </View>
            )}
        </View>
    )
}

const styles = StyleSheet.create({
    panes: { flex: 1, flexDirection: 'row' },
    pane: { flex: 1 },
    aside: { maxWidth: 640, borderLeftWidth: 1 },
    close: { position: 'absolute', left: space.xs },
})
