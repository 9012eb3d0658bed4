import { createHash } from 'node:crypto'
import { readdirSync, readFileSync, statSync } from 'node:fs'
import { posix } from 'node:path'

/** The files at or under a path, in a fixed order and with forward slashes. */
export function filesUnder(path: string, skip?: RegExp): string[] {
    if (skip?.test(path)) return []
    if (!statSync(path).isDirectory()) return [path]
    return readdirSync(path)
        .sort()
        .flatMap((name) => filesUnder(posix.join(path, name), skip))
}

export function hashOf(files: string[]): string {
    const hash = createHash('sha256')
    for (const file of files) hash.update(`${file}\0`).update(readFileSync(file))
    return hash.digest('hex').slice(0, 32)
}
