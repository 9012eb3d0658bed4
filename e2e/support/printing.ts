import { expect } from 'vitest'
import { button } from './courtDay'

/** Taps a print button, and gives the document whose `print` was called. */
export async function printed(page, name = 'Print or save as PDF') {
    await page.evaluate(() => {
        window.printedHtml = undefined
        const watch = ({ target }) => {
            if (target.srcdoc) target.contentWindow.print = () => Object.assign(window, { printedHtml: target.srcdoc })
        }
        document.addEventListener('load', watch, true)
    })
    await button(page, name).click()
    await expect.poll(() => page.evaluate(() => window.printedHtml)).toBeTruthy()
    return { html: await page.evaluate(() => window.printedHtml), frame: page.locator('iframe').last().contentFrame() }
}
