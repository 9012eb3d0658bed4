export async function openPage(fetchUrl: () => Promise<string>): Promise<void> {
    // A browser allows a new tab only during the tap, so it opens before the address is known.
    const tab = window.open() ?? window
    try {
        const url = await fetchUrl()
        tab.opener = null
        tab.location.assign(url)
    } catch (error) {
        if (tab !== window) tab.close()
        throw error
    }
}
