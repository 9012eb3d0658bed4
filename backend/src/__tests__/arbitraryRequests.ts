import fc from 'fast-check'
import { packCursor } from '../http/opaque'
import { isLink, TEXTS } from './requestsFrom'

const ODD_TEXT = fc.oneof(
    fc.string({ unit: 'binary' }),
    // These pass a check for blank text, so they get as far as the database unless they are refused by name.
    { arbitrary: fc.constantFrom('a\0b', 'a\ud800b'), weight: 2 },
    fc.constantFrom('', ' ', '\0', '\ud800', '%', "'; --", '__proto__', 'constructor', 'राम', 'x'.repeat(20_001)),
    fc.constantFrom('0000-01-01', '9999-12-31', '2027-02-30', '0000-01-01T00:00:00+23:59', '9999-12-31T23:59:59-23:59'),
    fc.oneof(fc.jsonValue({ maxDepth: 2 }), fc.constantFrom(['\0', '\0'], ['court', 2 ** 52, 'a'])).map(packCursor),
)
const ODD = fc.oneof(
    { arbitrary: ODD_TEXT, weight: 3 },
    fc.constantFrom(null, true, -1, 0.5, 2 ** 31, 2 ** 53 - 1, 1e308, [], {}),
    fc.jsonValue({ maxDepth: 2 }),
)
const rarely = (odd, usual, weight) => fc.oneof({ arbitrary: usual, weight }, odd)

function fitting(schema, name, world) {
    if (world.given?.[name]) return fc.constant(world.given[name])
    const options = schema.oneOf ?? schema.anyOf
    if (options) return fc.oneof(...options.map((option) => fitting(option, name, world)))
    if ('const' in schema || schema.enum) return fc.constantFrom(...(schema.enum ?? [schema.const]))
    if (schema.type === 'null') return fc.constant(null)
    if (schema.type === 'boolean') return fc.boolean()
    if (schema.type === 'array') return fc.array(anyValue(schema.items, name, world), { maxLength: 3 })
    if (schema.type === 'object') {
        const fields = Object.entries(schema.properties ?? {}).map(([key, part]) => [key, anyValue(part, key, world)])
        return fc.record(Object.fromEntries(fields), { requiredKeys: schema.required ?? [] })
    }
    if (/integer|number/.test(schema.type)) return fc.integer({ min: schema.minimum ?? 0, max: schema.maximum })
    if (isLink(name)) return world.idFor(name)
    if (name === 'to' && schema.format !== 'date') return fc.constant('someone@example.com')
    const known = TEXTS.find(([pattern]) => pattern.test(name))?.[1]
    if (known === '2027-06-01') return fc.constantFrom(known, '2027-03-09', '2028-02-29')
    if (known) return fc.constant(known)
    return /cursor|time|phone/i.test(name) ? fc.constant(undefined) : fc.nat(9).map((n) => `${world.marker} ${n}`)
}

function anyValue(schema, name, world) {
    return world.valid ? fitting(schema, name, world) : rarely(ODD, fitting(schema, name, world), 5)
}

/** Requests to one route of the OpenAPI document. Unless `world.valid`, any value may be of the wrong kind. */
export function arbitraryRequest(template, { parameters = [], requestBody }, world) {
    const part = (place) => {
        const given = parameters.filter((each) => each.in === place)
        const properties = Object.fromEntries(given.map(({ name, schema }) => [name, schema]))
        const required = given.filter((each) => each.required).map(({ name }) => name)
        const idFor = (name) => world.idFor(place === 'path' ? template.split('/')[1] : name)
        return fitting({ type: 'object', properties, required }, place, { ...world, idFor })
    }
    const written = (fields) =>
        Object.entries(fields).flatMap(([name, value]) =>
            value === undefined ? [] : [[name, typeof value === 'string' ? value : JSON.stringify(value)]],
        )
    const encoded = (text) => encodeURIComponent(text.toWellFormed())
    const schema = requestBody?.content['application/json'].schema
    const body = schema ? anyValue(schema, 'body', world) : fc.constant(undefined)
    return fc.tuple(part('path'), part('query'), part('header'), body).map(([path, query, headers, content]) => {
        const filled = written(path).reduce((url, [name, text]) => url.replace(`{${name}}`, encoded(text)), template)
        return {
            url: `${filled}?${new URLSearchParams(written(query))}`,
            body: JSON.stringify(content),
            headers: {
                'content-type': 'application/json',
                ...(!world.valid && Object.fromEntries(written(headers).map(([name, text]) => [name, encoded(text)]))),
            },
        }
    })
}
