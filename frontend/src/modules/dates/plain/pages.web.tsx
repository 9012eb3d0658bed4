import { type CSSProperties, type ReactNode, useLayoutEffect, useRef } from 'react'

const SHOWN: CSSProperties = { flexShrink: 0, contain: 'layout style' }
// Unlike `display: none`, this keeps the layout.
const UNSEEN: CSSProperties = { ...SHOWN, contentVisibility: 'hidden' }
const KEEPS_LAYOUT = CSS.supports('content-visibility', 'hidden')

function Page({ shown, children }: { shown: boolean; children: ReactNode }): ReactNode {
    const page = useRef<HTMLDivElement>(null)
    useLayoutEffect(() => {
        if (shown) return undefined
        page.current?.querySelector<HTMLElement>(':focus')?.blur()
        // Asking for a size is what makes a browser lay out an unseen page.
        const timer = setTimeout(() => page.current?.firstElementChild?.clientHeight, 50)
        return () => clearTimeout(timer)
    })
    return (
        <div ref={page} aria-hidden={!shown || undefined} style={shown ? SHOWN : UNSEEN}>
            {children}
        </div>
    )
}

/** The pages `beside` the one shown are drawn and laid out unseen, so that turning to one only uncovers it. */
export function drawPages(shown: string, beside: string[], draw: (page: string) => ReactNode): ReactNode {
    return [...new Set([shown, ...(KEEPS_LAYOUT ? beside : [])])].sort().map((page) => (
        <Page key={page} shown={page === shown}>
            {draw(page)}
        </Page>
    ))
}
