import { shortDate } from '@advocate-diary/domain/dates/display'
import { TRIAL_DAYS } from '@advocate-diary/domain/subscription'
import { escapeHtml } from '@advocate-diary/domain/text/html'
import type { Entitlement } from '@advocate-diary/domain/wire'
import type { Plan } from './plans'

const STYLE = `body{font:16px/1.4 system-ui;max-width:30rem;margin:auto;padding:16px;color-scheme:light dark}
section{border:1px solid #8886;border-radius:12px;padding:0 16px 16px;margin:16px 0}
button{font:inherit;min-height:48px;padding:0 16px;border:0;border-radius:8px;background:#2b7a4b;color:#fff}
a{display:inline-block;padding:12px 0;color:inherit}`

function page(body: string): string {
    return `<!doctype html><html lang="en"><meta charset="utf-8"><meta name="viewport" content="width=device-width">
<meta name="color-scheme" content="light dark"><title>Plans · Advocate Diary</title><style>${STYLE}</style>
<main><a href="/settings/subscription">Back to the diary</a><h1>Plans</h1>${body}</main></html>`
}

export const LAPSED_PAGE = page('<p>This link has lapsed. Open the plans again from Settings → Subscription.</p>')

interface PlanPage {
    token: string
    firmName: string
    entitlement: Entitlement
    plans: readonly Plan[]
    chosen: string | null
}

function standing({ plan, state, trialEndsAt }: Entitlement): string {
    if (state === 'trial') return `is on the free trial, whose last day is ${shortDate(trialEndsAt)}`
    const named = plan === 'trial' ? 'a subscription' : `the ${plan} plan`
    if (state === 'active') return `has ${named}, which is active`
    if (state === 'past_due') return `has ${named}, and a payment is past due`
    return plan === 'trial'
        ? 'has had its free trial, which has expired, so the diary is read-only'
        : `had ${named}, which has expired, so the diary is read-only`
}

export function planPage({ token, firmName, entitlement, plans, chosen }: PlanPage): string {
    const offers = plans.map(({ name, description, price = '' }) => {
        const isPresent = entitlement.state === 'active' && entitlement.plan === name
        const action = `/api/plan-page/${encodeURIComponent(token)}/${encodeURIComponent(name)}`
        const form = `<form method="post" action="${action}"><button>${isPresent ? 'Keep' : 'Choose'} ${escapeHtml(name)}</button></form>`
        const mark = name === chosen ? '<b>Your choice</b>' : isPresent && !chosen && '<b>Your plan</b>'
        return `<section><h2>${escapeHtml(name)}</h2><p>${escapeHtml(description)} ${escapeHtml(price)}</p>${mark || form}</section>`
    })
    const choice = chosen
        ? `<p role="status"><b>You chose ${escapeHtml(chosen)}.</b> It waits to be confirmed.</p>`
        : ''
    const trial =
        entitlement.state === 'trial'
            ? `<section><h2>Free trial</h2><p>${TRIAL_DAYS} days.</p><b>Your plan</b></section>`
            : ''
    return page(`<p>${escapeHtml(`${firmName} ${standing(entitlement)}`)}.</p>${choice}
<p>No payment is taken here. A plan starts when whoever runs this server confirms it.</p>${trial}${offers.join('')}`)
}
