import { byListOrder, keeperOf } from '../../../lists/keeper'
import type { ListItem, ListKind } from '../../../model'
import type { Operation, Reader, Stamped, Stamps } from '../../operation'
import { type SettledRow, settle } from '../../settle'
import { parseOrRefuse, shapes } from '../../shapes'
import { undo, undoStepsOf } from '../../undo'
import { addListItems } from '../addListItems'

export function idOf(n: number): string {
    return `00000000-0000-4000-8000-${String(n).padStart(12, '0')}`
}

/** List items with their stamps, as the backend keeps them. */
export class ListStore implements Reader {
    readonly items = new Map<string, ListItem>()
    private readonly stamps = new Map<string, Stamps>()

    /** Courts with these labels, whose ids count from 0. */
    constructor(labels: readonly string[]) {
        this.run(addListItems, { kind: 'court', items: labels.map((label, n) => ({ id: idOf(n), label })) }, 0)
    }

    get = ((_: string, id: string) => this.items.get(id)) as Reader['get']
    hearingsOf = (): never[] => []
    casesOfClient = (): never[] => []
    listOf = (kind: ListKind): ListItem[] => [...this.items.values()].filter((item) => item.kind === kind)
    stampsOf = (_: string, id: string): Stamps | undefined => this.stamps.get(id)

    run<Input extends Stamped, Typed>(operation: Operation<Input, Typed>, typed: Typed, second: number): SettledRow[] {
        const updatedAt = new Date(second * 1000).toISOString()
        const input = parseOrRefuse(operation.input(shapes), { ...typed, updatedAt })
        const { rows } = settle(operation, input, this, {
            userId: 'user',
            firmId: 'firm',
            now: '2100-01-01T00:00:00.000Z',
        })
        for (const { row, stamps } of rows) {
            this.items.set(row.id, row as ListItem)
            this.stamps.set(row.id, stamps)
        }
        return rows
    }

    undo(settled: SettledRow[], second: number): void {
        this.run(undo, { steps: undoStepsOf(settled), actionAt: new Date(0).toISOString() }, second)
    }

    keeper(id: string): ListItem | undefined {
        return keeperOf(id, (each) => this.items.get(each))
    }

    unmerged(): ListItem[] {
        return this.listOf('court')
            .filter((item) => !item.mergedIntoId)
            .sort(byListOrder)
    }

    /** The labels that a picker shows. */
    labels(): string[] {
        return this.unmerged().flatMap((item) => (item.archived ? [] : item.label))
    }
}
