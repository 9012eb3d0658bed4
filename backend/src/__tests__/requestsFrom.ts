import { randomUUID } from 'node:crypto'

// Builds well-formed requests from the OpenAPI document, so that a new route is tried without being listed anywhere.

/** Valid values for the fields whose schema does not say enough. */
export const TEXTS = [
    [/^(updatedAt|actionAt)$/, '2027-03-10T06:00:00Z'],
    [/^(from|to|date|today)$|[a-z](Date|On)$/, '2027-06-01'],
    [/^cnr$/, 'KABC010012342027'],
    [/email$/i, 'someone@example.com'],
    [/^currency$/, 'INR'],
    [/^country(Code)?$/, 'IN'],
    [/^year$/, 2027],
    [/^code$/, '123456'],
]

export const isLink = (name) => /^ids?$|Ids?$/.test(name)

/** Each way to fill a schema: one for each member of a union, with `idFor` giving the ids. */
function valuesOf(schema, name, idFor) {
    const options = schema.oneOf ?? schema.anyOf?.filter(({ type }) => type !== 'null')
    if (options) return options.flatMap((option) => valuesOf(option, name, idFor))
    if (schema.const || schema.enum) return [schema.const ?? schema.enum[0]]
    if (schema.type === 'array') return valuesOf(schema.items, name, idFor).map((value) => [value])
    if (schema.type === 'object') return objectsOf(schema, idFor)
    if (isLink(name)) return [idFor(name)]
    const known = TEXTS.find(([pattern]) => pattern.test(name))
    return [known?.[1] ?? { boolean: true, integer: 1, number: 1 }[schema.type] ?? 'text']
}

/** The required fields alone, and then with each optional id or nested part in turn. */
function objectsOf({ properties = {}, required = [] }, idFor) {
    const values = (name) => valuesOf(properties[name], name, idFor)
    const base = Object.fromEntries(required.map((name) => [name, values(name)[0]]))
    const variants = Object.keys(properties).flatMap((name) =>
        values(name)
            .slice(required.includes(name) ? 1 : 0)
            .filter((value) => isLink(name) || typeof value === 'object')
            .map((value) => ({ ...base, [name]: value })),
    )
    return [base, ...variants]
}

/** Requests to every route that has filters, with `word` in each filter in turn. */
export function searchesFrom(document, word) {
    return Object.entries(document.paths).flatMap(([path, { get }]) =>
        (get?.parameters ?? [])
            .filter((each) => each.in === 'query')
            .map(({ name }) => ({
                route: `get ${path}`,
                open: get.security.length === 0,
                method: 'get',
                url: `${path}?${name}=${word}`,
            })),
    )
}

/** Requests to every route with `probe` in each id field in turn. Other id fields hold `usual` ones, or new ones. */
export function requestsFrom(document, probe, usual = {}) {
    const requests = []
    for (const [template, methods] of Object.entries(document.paths)) {
        for (const [method, { parameters = [], requestBody, security }] of Object.entries(methods)) {
            const filters = parameters.filter((each) => each.in === 'query')
            const schema = requestBody?.content['application/json'].schema ?? {
                properties: Object.fromEntries(filters.map(({ name, schema }) => [name, schema])),
                required: filters.filter((each) => each.required).map(({ name }) => name),
            }
            const links = new Set()
            objectsOf(schema, (name) => links.add(name))
            for (const link of [...links, ...(template.includes('{') || links.size === 0 ? ['path'] : [])]) {
                const own = usual[template.split('/')[1]] ?? randomUUID()
                const path = template.replace(/{\w+}/g, link === 'path' ? probe : own)
                for (const fields of objectsOf(schema, (name) =>
                    name === link ? probe : (usual[name] ?? randomUUID()),
                )) {
                    const url = requestBody ? path : `${path}?${new URLSearchParams(fields)}`
                    if (link !== 'path' && !JSON.stringify(fields).includes(probe)) continue
                    const body = requestBody && fields
                    requests.push({ route: `${method} ${template}`, open: security.length === 0, method, url, body })
                }
            }
        }
    }
    return requests
}
