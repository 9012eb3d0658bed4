#!/usr/bin/env node
import product from '../../package.json'
import { COMMANDS } from './commands/table'
import { readConfig, SETTING_NAMES } from './config'

function help(): string {
    const entries = [
        ...COMMANDS.map(({ name, usage, summary }) => ({ call: usage ? `${name} ${usage}` : name, summary })),
        { call: '--help', summary: 'Show this text' },
        { call: '--version', summary: 'Show the version' },
    ]
    return [
        'Usage: advocate-diary [command]',
        '',
        ...entries.map(({ call, summary }) => `  ${call}\n      ${summary}`),
        '',
        'Settings are environment variables:',
        `  ${SETTING_NAMES.join(', ')}`,
    ].join('\n')
}

async function main(args: string[]): Promise<void> {
    if (args.includes('--help') || args.includes('-h')) return console.log(help())
    if (args.includes('--version') || args.includes('-v')) return console.log(product.version)
    const [name = 'serve', ...rest] = args
    const command = COMMANDS.find((each) => each.name === name)
    if (!command) throw new Error(`There is no command “${name}”. Try advocate-diary --help.`)
    await command.run(rest, readConfig(process.env))
}

main(process.argv.slice(2)).catch((error: Error) => {
    console.error(error.message)
    process.exitCode = 1
})
