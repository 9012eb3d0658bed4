// Some browsers report the end of printing before they have read the page.
const KEEP_MS = 60_000

export async function printPage(html: string): Promise<void> {
    const frame = document.createElement('iframe')
    frame.setAttribute('sandbox', 'allow-same-origin allow-modals')
    frame.setAttribute('aria-hidden', 'true')
    frame.tabIndex = -1
    frame.style.cssText = 'position:fixed;width:0;height:0;border:0'
    frame.srcdoc = html
    await new Promise((loaded) => {
        frame.onload = loaded
        document.body.append(frame)
    })
    frame.contentWindow?.addEventListener('afterprint', () => setTimeout(() => frame.remove(), KEEP_MS))
    frame.contentWindow?.print()
}

export const sharePdf = null
