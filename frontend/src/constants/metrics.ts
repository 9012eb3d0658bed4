export const space = { hair: 2, xs: 4, sm: 8, md: 12, gutter: 16, section: 24, xl: 32, xxl: 48 } as const

export const corner = { control: 8, group: 12, panel: 20, round: 999 } as const

export const size = { target: 44, header: 56, tablet: 768, content: 760, dialog: 480 } as const

export const textStyles = {
    title: { fontSize: 24, lineHeight: 30, fontWeight: '700' },
    heading: { fontSize: 18, lineHeight: 24, fontWeight: '600' },
    body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
    label: { fontSize: 14, lineHeight: 20, fontWeight: '500' },
    detail: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
    caption: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
} as const
