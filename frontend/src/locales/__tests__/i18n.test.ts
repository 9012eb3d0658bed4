import { expect, it, vi } from 'vitest'
import { i18n } from '../i18n'

it('chooses plurals without Intl.PluralRules, as on Hermes', () => {
    vi.stubGlobal('Intl', {})
    i18n.services.pluralResolver.clearCache?.()
    i18n.addResources('en', 'translation', { 'test.n_one': '{{count}} court', 'test.n_other': '{{count}} courts' })
    expect([0, 1, 2].map((count) => i18n.t('test.n', { count }))).toEqual(['0 courts', '1 court', '2 courts'])
})

it('leaves what users typed as it is', () => {
    i18n.addResource('en', 'translation', 'test.party', 'For {{name}}')
    expect(i18n.t('test.party', { name: '<b>R & D</b> $t(kit.back)' })).toBe('For <b>R & D</b> $t(kit.back)')
})
