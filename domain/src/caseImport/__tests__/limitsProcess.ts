// Reads each file named, and prints why it was refused.
import { readFileSync } from 'node:fs'
import { readCaseFile } from '../files/readFile'

for (const path of process.argv.slice(2)) {
    console.log(
        await readCaseFile(readFileSync(path)).then(
            () => 'read',
            (error) => error.message,
        ),
    )
}
console.log(process.resourceUsage().maxRSS / 1024)
