import { starterItems } from '@advocate-diary/domain/lists/starter'
import { CASE_LISTS, type Case, type Hearing, type ListItem } from '@advocate-diary/domain/model'
import { COMPLEXES } from './courts'
import { Practice, type PracticeSize } from './practice'

const MASKED_ONE_IN = 14

/** A generated practice as the eCourts app exports it, in `myCases.txt`. */
export function ecourtsFile(size: PracticeSize): string {
    const listItems = CASE_LISTS.flatMap((kind) =>
        starterItems('IN', kind).map((item, order) => ({ ...item, id: `${kind}${order}`, kind, order }) as ListItem),
    )
    const labels = new Map<string | null, string>(listItems.map(({ id, label }) => [id, label]))
    const cases: [Case, Hearing[]][] = []
    for (const change of new Practice(size, { firmId: '', ownerId: '', listItems }).rows()) {
        if (change.entity === 'listItems') labels.set(change.row.id, change.row.label)
        if (change.entity === 'cases') cases.push([change.row, []])
        if (change.entity === 'hearings') cases.at(-1)?.[1].push(change.row)
    }
    const entries = cases.map(([matter, hearings], at) => {
        const [previous, last] = hearings.slice(-2) as [Hearing, Hearing]
        const [, type, number, year] = /^(.*) (\d+)\/(\d+)$/.exec(matter.caseNumber) ?? []
        const [petitioner, respondent] = matter.title.toUpperCase().split(' V. ')
        const complex = COMPLEXES.find(({ prefix }) => matter.cnr?.startsWith(prefix))
        const decided = matter.status !== 'open'
        return JSON.stringify({
            cino: matter.cnr,
            type_name: type,
            reg_no: number,
            reg_year: year,
            case_no: `2001${number?.padStart(7, '0')}${year}`,
            fil_no: '0',
            fil_year: '0',
            petparty_name: at % MASKED_ONE_IN === 0 ? 'XXXXXXX' : petitioner,
            resparty_name: respondent,
            court_no_desg_name: labels.get(matter.courtId),
            establishment_name: complex?.name,
            district_name: complex?.district,
            date_last_list: (decided ? last : previous).date,
            date_next_list: last.date,
            date_of_decision: decided ? last.date : null,
            disp_name: decided ? 'DISPOSED' : null,
            purpose_name: labels.get(last.purposeId)?.toUpperCase(),
            note: '',
        })
    })
    return JSON.stringify(entries)
}
