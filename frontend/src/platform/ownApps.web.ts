export const isApple: boolean = /iPhone|iPad|Macintosh/.test(navigator.userAgent)

export async function openInApp(address: string): Promise<void> {
    // Where mail is a web site, it would otherwise take the diary's tab.
    const target = address.startsWith('mailto:') ? '_blank' : '_self'
    Object.assign(document.createElement('a'), { href: address, target }).click()
}

async function share(text: string): Promise<boolean> {
    try {
        await navigator.share({ text })
        return true
    } catch (error) {
        if ((error as Error).name === 'AbortError') return false
        throw error
    }
}

export const openShareSheet: ((text: string) => Promise<boolean>) | null = 'share' in navigator ? share : null
