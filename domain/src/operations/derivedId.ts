import { v5 } from 'uuid'

const NAMESPACE = '8f0c6c3e-5a54-4d0b-9f43-6d1b7e2a9c15'

/** The id of a row that an operation makes by itself. A retry, a second device and the backend arrive at the same one. */
export function derivedId(name: string): string {
    return v5(name, NAMESPACE)
}

/** The first id that follows from this name and is not taken. */
export function freeId(name: string, isTaken: (id: string) => boolean): string {
    let id = derivedId(name)
    for (let turn = 2; isTaken(id); turn++) id = derivedId(`${name} ${turn}`)
    return id
}
