const light = {
    page: '#F1F2F4',
    surface: '#FFFFFF',
    accent: '#2B7A4B',
    onAccent: '#FFFFFF',
    wash: '#2B7A4B14',
    /** Carries the main text colour only. */
    strongWash: '#2B7A4B33',
    text: '#121212',
    secondary: '#666666',
    disabled: '#A6A6A6',
    error: '#B00020',
    info: '#1565C0',
    warning: '#8A5A00',
    /** Shades a public holiday, and carries the main text colour only. */
    holiday: '#F0C36D59',
    /** Shades a day of leave, likewise. */
    leave: '#1565C029',
    border: '#E0E0E0',
    hairline: '#00000014',
    fill: '#0000000D',
    scrim: '#00000066',
}

export type Palette = typeof light

/** The colours that text and icons may take. */
export type Tone = 'text' | 'secondary' | 'disabled' | 'accent' | 'onAccent' | 'error' | 'info' | 'warning'

const dark: Palette = {
    page: '#121212',
    surface: '#252525',
    accent: '#6FBF8B',
    onAccent: '#0B2915',
    wash: '#6FBF8B14',
    strongWash: '#6FBF8B33',
    text: '#E1E1E1',
    secondary: '#A0A0A0',
    disabled: '#6E6E6E',
    error: '#F2B8B5',
    info: '#64B5F6',
    warning: '#F0C36D',
    holiday: '#F0C36D33',
    leave: '#64B5F633',
    border: '#404040',
    hairline: '#FFFFFF14',
    fill: '#FFFFFF0D',
    scrim: '#00000099',
}

export const palettes = { light, dark }
