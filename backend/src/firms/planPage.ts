import { TRIAL_DAYS } from '@advocate-diary/domain/subscription'
import { escapeHtml } from '@advocate-diary/domain/text/html'
import type { Entitlement } from '@advocate-diary/domain/wire'
import type { Plan } from './plans'

const STYLE = `body{font:16px/1.4 system-ui;max-width:30rem;margin:auto;padding:16px;color-scheme:light dark}
section{border:1px solid #8886;border-radius:12px;padding:0 16px 16px;margin:16px 0}
button{font:inherit;min-height:48px;padding:0 16px;border:0;border-radius:8px;background:#2b7a4b;color:#fff}`

function page(body: string): string {
    return `<!doctype html><html lang="en"><meta charset="utf-8"><meta name="viewport" content="width=device-width">
<meta name="color-scheme" content="light dark"><title>Plans · Advocate Diary</title><style>${STYLE}</style><main><h1>Plans</h1>${body}</main></html>`
}

export const LAPSED_PAGE = page('<p>This link has lapsed. Open the plans again from Settings → Subscription.</p>')

interface PlanPage {
    token: string
    firmName: string
    entitlement: Entitlement
    plans: readonly Plan[]
    chosen: string | null
}

export function planPage({ token, firmName, entitlement, plans, chosen }: PlanPage): string {
    const offers = plans.map(
        ({
            name,
            description,
            price,
        }) => `<section><h2>${escapeHtml(name)}</h2><p>${escapeHtml(description)} ${escapeHtml(price ?? '')}</p>
<form method="post" action="/api/plan-page/${encodeURIComponent(token)}/${encodeURIComponent(name)}"><button>Choose ${escapeHtml(name)}</button></form></section>`,
    )
    const choice = chosen ? `<p role="status"><b>You chose ${escapeHtml(chosen)}.</b></p>` : ''
    return page(`<p>${escapeHtml(firmName)}: ${escapeHtml(entitlement.plan)} (${entitlement.state.replace('_', ' ')})</p>${choice}
<p>No payment is taken here. A plan starts when whoever runs this server confirms it.</p>
<section><h2>Free trial</h2><p>${TRIAL_DAYS} days. Its last day is ${entitlement.trialEndsAt}.</p></section>${offers.join('')}`)
}
