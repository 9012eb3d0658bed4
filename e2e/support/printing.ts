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

/** The day on screen as a document, and a match for each A4 page of its PDF. */
export async function printedDay(page) {
    const paper = await page.context().newPage()
    await paper.setContent((await printed(page, 'Print this day')).html)
    const pdf = (await paper.pdf({ preferCSSPageSize: true, path: '.cache/screenshots/day.pdf' })).toString('latin1')
    return { paper, sheets: pdf.match(/\/MediaBox \[0 0 59[45][.\d]* 84[12]/g) }
}
