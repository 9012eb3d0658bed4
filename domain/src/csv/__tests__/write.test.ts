import { expect, test } from 'vitest'
import { writeCsv } from '../write'

test('text stays text in a spreadsheet', () => {
    expect(
        writeCsv(
            ['Name', 'Value'],
            [
                ['राम', '+919876543210'],
                ['=A1 "x"\nmore', -5],
                [null, ' @sum'],
                ["'tis", 'a;=1'],
            ],
        ),
    ).toBe(`\uFEFFName,Value\r\nराम,"'+919876543210"\r\n"'=A1 ""x""\nmore",-5\r\n,"' @sum"\r\n'tis,"a;=1"\r\n`)
})
