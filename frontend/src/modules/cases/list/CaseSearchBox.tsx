import { LIMITS } from '@advocate-diary/domain/limits'
import { router, useIsFocused, useLocalSearchParams } from 'expo-router'
import { type ReactNode, useEffect, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import type { TextInput } from 'react-native'
import { SearchBox } from '../../kit/SearchBox'

type Props = { query: string; onChange: (text: string) => void; onTyping: (typing: boolean) => void }

/** `find` in the address, which the search key sets, puts the cursor here. */
export function CaseSearchBox({ query, onChange, onTyping }: Props): ReactNode {
    const { t } = useTranslation()
    const box = useRef<TextInput>(null)
    const { find } = useLocalSearchParams()
    const shown = useIsFocused()
    useEffect(() => {
        if (!find || !shown) return
        box.current?.focus()
        router.setParams({ find: undefined })
    }, [find, shown])
    return (
        <SearchBox
            ref={box}
            label={t('cases.search')}
            placeholder={t('cases.searchHint')}
            value={query}
            maxLength={LIMITS.label}
            onChangeText={onChange}
            onFocus={() => onTyping(true)}
            onBlur={() => onTyping(false)}
        />
    )
}
