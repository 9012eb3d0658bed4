import account from './en/account.json'
import calendar from './en/calendar.json'
import caseImport from './en/caseImport.json'
import cases from './en/cases.json'
import clashes from './en/clashes.json'
import clients from './en/clients.json'
import closures from './en/closures.json'
import colleagues from './en/colleagues.json'
import deadlines from './en/deadlines.json'
import exporting from './en/export.json'
import fees from './en/fees.json'
import firm from './en/firm.json'
import hearings from './en/hearings.json'
import incomplete from './en/incomplete.json'
import kit from './en/kit.json'
import listField from './en/listField.json'
import lists from './en/lists.json'
import messages from './en/messages.json'
import preferences from './en/preferences.json'
import printing from './en/printing.json'
import reminders from './en/reminders.json'
import shell from './en/shell.json'
import sync from './en/sync.json'

/** Every English text. Each module has one flat file, with keys that start with its name. */
export const english: Record<string, string> = {
    ...account,
    ...calendar,
    ...cases,
    ...clients,
    ...caseImport,
    ...clashes,
    ...closures,
    ...colleagues,
    ...deadlines,
    ...exporting,
    ...fees,
    ...firm,
    ...hearings,
    ...incomplete,
    ...kit,
    ...listField,
    ...lists,
    ...messages,
    ...preferences,
    ...printing,
    ...reminders,
    ...shell,
    ...sync,
}
