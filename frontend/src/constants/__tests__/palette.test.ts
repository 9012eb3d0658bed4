import { describe, expect, it } from 'vitest'
import { palettes } from '../palette'

const channels = (hex) => hex.match(/\w\w/g).map((pair) => Number.parseInt(pair, 16) / 255)

/** The luminance of colours laid over one another, lowest first. */
function luminance(...layers) {
    const [r, g, b] = layers
        .map(channels)
        .reduce((under, [r, g, b, alpha = 1]) => [r, g, b].map((c, i) => c * alpha + under[i] * (1 - alpha)))
        .map((c) => (c <= 0.04045 ? c / 12.92 : ((c + 0.055) / 1.055) ** 2.4))
    return 0.2126 * r + 0.7152 * g + 0.0722 * b
}

const tones = ['text', 'secondary', 'accent', 'error', 'info', 'warning']
const pairs = [
    ...tones.flatMap((tone) => ['page', 'surface', 'surface wash', 'surface fill'].map((ground) => [tone, ground])),
    ...['page fill', 'page wash'].flatMap((ground) => ['text', 'secondary'].map((tone) => [tone, ground])),
    ['text', 'page strongWash'],
    ['text', 'surface strongWash'],
    ['onAccent', 'accent'],
]

describe.each(Object.entries(palettes))('the %s palette', (_name, palette) => {
    it.each(pairs)('keeps %s on %s at 4.5:1', (tone, ground) => {
        const ink = luminance(palette[tone]) + 0.05
        const paper = luminance(...ground.split(' ').map((layer) => palette[layer])) + 0.05
        expect(Math.max(ink / paper, paper / ink)).toBeGreaterThanOrEqual(4.5)
    })
})
