/** Keeps the second tap of a double tap off whatever the first has uncovered. For the web only. */
export function dropSecondTap(): void {
    const drop = (event: MouseEvent): void => {
        if (event.detail < 2) return
        event.preventDefault()
        event.stopPropagation()
    }
    window.addEventListener('click', drop, { capture: true, once: true })
}
