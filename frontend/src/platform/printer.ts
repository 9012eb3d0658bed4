import { File } from 'expo-file-system'
import { printAsync, printToFileAsync } from 'expo-print'
import { shareFile } from './shareFile'

// A4 in points. iOS takes its margins from here, and Android from the page's `@page` rule.
const A4 = { width: 595, height: 842, margins: { top: 28, right: 28, bottom: 34, left: 28 } }
// Android would print at the phone's own text size.
const PAGE = { ...A4, textZoom: 100 }

/** Opens the system's print dialog for a whole HTML page. */
export async function printPage(html: string): Promise<void> {
    await printAsync({ html, ...PAGE }).catch((error: { code?: string }) => {
        // iOS reports a closed dialog as a failure.
        if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error
    })
}

/** Null on the web, where the print dialog saves the PDF. */
export const sharePdf: ((name: string, html: string) => Promise<void>) | null = async (name, html) => {
    const made = new File((await printToFileAsync({ html, ...PAGE })).uri)
    const bytes = await made.bytes()
    made.delete()
    await shareFile(name, 'application/pdf', bytes)
}
