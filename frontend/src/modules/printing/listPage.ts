import { clockTime, longDate, shortDate } from '@advocate-diary/domain/dates/display'
import type { CourtDay, DayEntry } from '@advocate-diary/domain/dayList'
import { escapeHtml } from '@advocate-diary/domain/text/html'
import { i18n } from '@/src/locales/i18n'
import { endingOf } from '../hearings/endingOf'
import { joinFacts } from '../kit/facts'
import { hearingsIn, type ListedDay } from './hearingList'

/** Each column's share of the width, in per cent. */
const COLUMNS = { previous: 10.5, item: 7.5, caseNumber: 15, parties: 26, stage: 15, purpose: 15, next: 11 }

// Sized so that 25 rows of two lines, under six courts, fit one page.
// The fonts are named, as a system's own may be much wider.
const STYLE = `
@page { size: A4; margin: 10mm 10mm 12mm;
    @bottom-right { content: counter(page) " / " counter(pages); font: 8pt sans-serif } }
body { margin: 0; color: #000; font: 8.5pt/1.2 Arial, Helvetica, Roboto, sans-serif; print-color-adjust: exact }
table { width: 100%; table-layout: fixed; border-spacing: 0 }
th, td { padding: 0; text-align: left; overflow-wrap: anywhere }
.day { margin-bottom: 6mm; break-inside: avoid }
.day:last-child { margin-bottom: 0 }
.title { display: flex; justify-content: space-between; align-items: baseline; gap: 6mm; padding-bottom: 1.5mm }
h1 { margin: 0; font-size: 13pt; white-space: nowrap }
.title span, .court span { font-weight: 400 }
.notice { margin: 0 0 1.5mm }
.columns th { padding: 1mm; border-top: 1pt solid; border-bottom: 1pt solid; font-size: 7.5pt }
.court th { padding: 0.9mm 1mm; border-bottom: 0.5pt solid #777; background: #eee; font-size: 9pt }
.hearing { break-inside: avoid }
.hearing td { height: 7.2mm; padding: 0.4mm 1mm; border: solid #777; border-width: 0 0 0.5pt 0.5pt }
.hearing td:last-child { border-right-width: 0.5pt }
.hearing td:nth-child(3) { font-weight: 600 }
small { display: block; font-size: 7.5pt; white-space: nowrap }`

const WIDTHS = Object.values(COLUMNS).map((width) => `<col style="width:${width}%">`)
const COLUMN_GROUP = `<colgroup>${WIDTHS.join('')}</colgroup>`
const ACROSS = `colspan="${WIDTHS.length}"`

export interface PageHeading {
    /** The document's name, which a browser offers as the PDF's. */
    title: string
    /** Whose list it is, at the top of each page. */
    owner: string
    /** Names each case's advocate, in a list of the whole firm. */
    advocateOf?: (userId: string) => string | undefined
    /** A warning for each page. */
    notice?: string
}

function hearingRow(entry: DayEntry, { advocateOf }: PageHeading): string {
    const { hearing, matter, stage, purpose, previousDate, nextDate } = entry
    const day = (date: string | null): string => (date ? shortDate(date, hearing.date) : '')
    const time = hearing.time ? `<small>${clockTime(hearing.time)}</small>` : ''
    const advocate = advocateOf?.(matter.ownerId)
    const texts = [stage?.label, purpose?.label, day(nextDate) || endingOf(entry)]
    const cells = [
        day(previousDate),
        escapeHtml(hearing.itemNumber ?? '') + time,
        escapeHtml(matter.caseNumber),
        joinFacts(escapeHtml(matter.title), advocate && `<i>${escapeHtml(advocate)}</i>`),
        ...texts.map((text) => escapeHtml(text ?? '')),
    ]
    return `<tr class="hearing">${cells.map((cell) => `<td>${cell}</td>`).join('')}</tr>`
}

// A table inside the day's table, so that a court which runs over a page has its name repeated too.
function courtTable({ court, entries }: CourtDay, heading: PageHeading): string {
    const name = escapeHtml(court?.label ?? i18n.t('hearings.unknownCourt'))
    const note = court?.note ? ` <span>· ${escapeHtml(court.note)}</span>` : ''
    return `<tr><td ${ACROSS}><table>${COLUMN_GROUP}
<thead><tr class="court"><th ${ACROSS}>${name}${note}</th></tr></thead>
<tbody>${entries.map((entry) => hearingRow(entry, heading)).join('\n')}</tbody></table></td></tr>`
}

function dayTable(day: ListedDay, heading: PageHeading): string {
    const { owner, notice } = heading
    const facts = escapeHtml(joinFacts(owner, i18n.t('hearings.count', { count: hearingsIn([day]) })))
    const warning = notice ? `<p class="notice">${escapeHtml(notice)}</p>` : ''
    const names = Object.keys(COLUMNS).map((column) => `<th>${i18n.t(`printing.column.${column}`)}</th>`)
    return `<table class="day">${COLUMN_GROUP}<thead>
<tr><th ${ACROSS}><div class="title"><h1>${longDate(day.date)}</h1><span>${facts}</span></div>${warning}</th></tr>
<tr class="columns">${names.join('')}</tr></thead>
<tbody>${day.courts.map((court) => courtTable(court, heading)).join('\n')}</tbody></table>`
}

/** A whole A4 document that needs no script, font or network. */
export function listPage(days: readonly ListedDay[], heading: PageHeading): string {
    return `<!doctype html><html lang="${i18n.language}"><head><meta charset="utf-8">
<title>${escapeHtml(heading.title)}</title><style>${STYLE}</style></head>
<body>${days.map((day) => dayTable(day, heading)).join('\n')}</body></html>`
}
