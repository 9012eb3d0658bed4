import { readFile } from 'node:fs/promises'
import Papa from 'papaparse'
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

/** Taps Export CSV, and gives the file. */
export async function exported(page) {
    const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Export CSV').click()])
    const text = await readFile(await download.path(), 'utf8')
    return {
        name: download.suggestedFilename(),
        text,
        rows: Papa.parse(text, { header: true, skipEmptyLines: true }).data,
    }
}
