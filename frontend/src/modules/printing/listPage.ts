import { clockTime, dayAndMonth, longDate, shortDate } from '@advocate-diary/domain/dates/display'
import type { DayEntry } from '@advocate-diary/domain/dayList'
import { escapeHtml } from '@advocate-diary/domain/text/html'
import { i18n } from '@/src/locales/i18n'
import { businessOf, byComplex, endingText, markOf, peopleOf } from '../hearings/listWords'
import { joinFacts } from '../kit/facts'
import type { PageHeading } from './headingFor'
import { hearingsIn, type ListedDay } from './hearingList'

/** Each column's share of the width, in per cent. The last is left wide, to be written in. */
const COLUMNS = { court: 15, item: 6.5, caseNumber: 11.5, parties: 23, business: 16.5, previous: 6.5, next: 21 }

// Sized so that 31 rows of two lines, under ten complexes and with a few deadlines, fit one page.
// The fonts are named, as a system's own may be much wider.
const STYLE = `
@page { size: A4; margin: 7mm 8mm 10mm;
    @bottom-right { content: counter(page) " / " counter(pages); font: 8pt sans-serif } }
body { margin: 0; color: #000; font: 8pt/1.1 Arial, Helvetica, Roboto, sans-serif; print-color-adjust: exact }
table { width: 100%; table-layout: fixed; border-spacing: 0 }
th, td { padding: 0; text-align: left; overflow-wrap: anywhere }
.day { margin-bottom: 6mm; break-inside: avoid }
.day:last-child { margin-bottom: 0 }
.title { display: flex; justify-content: space-between; align-items: baseline; gap: 6mm; padding-bottom: 1mm }
h1 { margin: 0; font-size: 12pt; white-space: nowrap }
.title span { font-weight: 400 }
.notice { margin: 0 0 1.5mm }
.columns th { padding: 0.6mm 0.8mm; border-top: 1pt solid; border-bottom: 1pt solid; font-size: 7pt }
.part { break-after: avoid }
.part th { padding: 0.3mm 0.8mm; border-bottom: 0.5pt solid #777; background: #e4e4e4 }
.hearing, .deadline { break-inside: avoid }
td { padding: 0 0.8mm; border: solid #777; border-width: 0 0 0.5pt 0.5pt }
td:last-child { border-right-width: 0.5pt }
.hearing td { height: 6.7mm }
.hearing td:is(:nth-child(1), :nth-child(5), :nth-child(6)) { font-size: 7pt }
.hearing td:nth-child(3) { font-weight: 600 }
.same { color: #555 }
.deadline td { padding-block: 0.3mm }
small { display: block; font-size: 7pt; white-space: nowrap }`

const WIDTHS = Object.values(COLUMNS).map((width) => `<col style="width:${width}%">`)
const ACROSS = `colspan="${WIDTHS.length}"`

// Every row names its court, so that none is left without one at the top of a page.
function hearingRow(entry: DayEntry, firstInCourt: boolean, heading: PageHeading): string {
    const { hearing, matter, court, previousDate, nextDate } = entry
    const time = hearing.time ? `<small>${clockTime(hearing.time)}</small>` : ''
    const people = peopleOf(hearing, heading.ownerId, heading.advocateOf)
    const cells = [
        escapeHtml(hearing.itemNumber ?? '') + time,
        escapeHtml(matter.caseNumber),
        joinFacts(escapeHtml(matter.title), people && `<i>${escapeHtml(people)}</i>`),
        escapeHtml(businessOf(entry)),
        previousDate ? dayAndMonth(previousDate, hearing.date) : '',
        escapeHtml(joinFacts(markOf(hearing), endingText(entry), nextDate && shortDate(nextDate, hearing.date))),
    ]
    const where = escapeHtml(joinFacts(heading.courtOf(court, 'short'), firstInCourt && court?.note))
    const courtCell = `<td class="${firstInCourt ? 'court' : 'same'}">${where}</td>`
    return `<tr class="hearing">${courtCell}${cells.map((cell) => `<td>${cell}</td>`).join('')}</tr>`
}

function part(name: string, rows: string[]): string[] {
    return name && rows.length > 0 ? [`<tr class="part"><th ${ACROSS}>${escapeHtml(name)}</th></tr>`, ...rows] : rows
}

function dayRows({ date, courts, deadlines }: ListedDay, heading: PageHeading): string[] {
    const heard = byComplex(courts).flatMap((complex) =>
        part(
            complex.name,
            complex.courts.flatMap(({ entries }) => entries.map((entry, at) => hearingRow(entry, at === 0, heading))),
        ),
    )
    const due = deadlines.map(({ deadline, matter }) => {
        const facts = escapeHtml(joinFacts(deadline.text, matter.caseNumber, matter.title))
        return `<tr class="deadline"><td ${ACROSS}><b>${shortDate(deadline.dueOn, date)}</b> ${facts}</td></tr>`
    })
    return [...heard, ...part(i18n.t('printing.deadlines'), due)]
}

function dayTable(day: ListedDay, heading: PageHeading): string {
    const { owner, notice } = heading
    const facts = escapeHtml(joinFacts(owner, i18n.t('hearings.count', { count: hearingsIn([day]) })))
    const warning = notice ? `<p class="notice">${escapeHtml(notice)}</p>` : ''
    const names = Object.keys(COLUMNS).map((column) => `<th>${i18n.t(`printing.column.${column}`)}</th>`)
    return `<table class="day"><colgroup>${WIDTHS.join('')}</colgroup><thead>
<tr><th ${ACROSS}><div class="title"><h1>${longDate(day.date)}</h1><span>${facts}</span></div>${warning}</th></tr>
<tr class="columns">${names.join('')}</tr></thead>
<tbody>${dayRows(day, heading).join('\n')}</tbody></table>`
}

/** A whole A4 document that needs no script, font or network. */
export function listPage(days: readonly ListedDay[], heading: PageHeading): string {
    return `<!doctype html><html lang="${i18n.language}"><head><meta charset="utf-8">
<title>${escapeHtml(heading.title)}</title><style>${STYLE}</style></head>
<body>${days.map((day) => dayTable(day, heading)).join('\n')}</body></html>`
}
