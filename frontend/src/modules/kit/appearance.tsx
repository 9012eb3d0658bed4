import { createContext, type ReactNode, useContext, useEffect, useMemo, useState } from 'react'
import { Appearance, Platform, useColorScheme } from 'react-native'
import { type Palette, palettes } from '@/src/constants/palette'
import { keepDeviceChoice, readDeviceChoice } from '@/src/data/choices/deviceChoices'

type AppearanceChoice = 'system' | 'light' | 'dark'

type AppearanceValue = {
    choice: AppearanceChoice
    scheme: 'light' | 'dark'
    setChoice: (choice: AppearanceChoice) => void
}

const storageKey = 'appearance'
const AppearanceContext = createContext<AppearanceValue>({ choice: 'system', scheme: 'light', setChoice: () => {} })

export function AppearanceRoot({ children }: { children: ReactNode }): ReactNode {
    const [choice, setChosen] = useState<AppearanceChoice>('system')
    const system = useColorScheme() === 'dark' ? 'dark' : 'light'
    const scheme = choice === 'system' ? system : choice

    useEffect(() => {
        void readDeviceChoice(storageKey).then(
            (stored) => (stored === 'light' || stored === 'dark') && setChosen(stored),
        )
    }, [])

    // The platform's own pickers, keyboards and scroll bars follow the choice too.
    useEffect(() => {
        if (Platform.OS === 'web') document.documentElement.style.colorScheme = scheme
        else Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice)
    }, [choice, scheme])

    const value = useMemo<AppearanceValue>(
        () => ({
            choice,
            scheme,
            setChoice: (next: AppearanceChoice): void => {
                setChosen(next)
                keepDeviceChoice(storageKey, next)
            },
        }),
        [choice, scheme],
    )
    return <AppearanceContext value={value}>{children}</AppearanceContext>
}

export function useAppearance(): AppearanceValue {
    return useContext(AppearanceContext)
}

export function usePalette(): Palette {
    return palettes[useAppearance().scheme]
}
