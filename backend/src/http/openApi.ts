import type { Entity } from '@advocate-diary/domain/model'
import { BASE_FIELDS } from '@advocate-diary/domain/records/record'
import { RECORDS } from '@advocate-diary/domain/records/table'
import { valueShapes } from '@advocate-diary/domain/records/valueShapes'
import swagger from '@fastify/swagger'
import type { FastifyInstance, FastifySchema } from 'fastify'
import { type ZodType, z } from 'zod'
import product from '../../../package.json'

export interface Described {
    method: 'GET' | 'POST' | 'PATCH' | 'DELETE'
    /** Under `/api`. */
    path: string
    summary: string
    access: string
    input?: ZodType
    /** For the OpenAPI document only: replies are not checked against it. */
    output?: ZodType
    headers?: z.ZodObject
}

declare module 'fastify' {
    interface FastifyContextConfig {
        described?: Described
    }
}

const ERROR = {
    description: 'A refusal. `fields` maps the name of each faulty field to its message.',
    ...jsonSchema(
        z.object({ code: z.string(), message: z.string(), fields: z.record(z.string(), z.string()).optional() }),
    ),
}

function jsonSchema(shape: ZodType): z.core.JSONSchema.BaseSchema {
    const { $schema: _, ...schema } = z.toJSONSchema(shape, { io: 'input', unrepresentable: 'any' })
    // Its default is the moment of the request, which a fixed value would misstate.
    if (typeof schema.properties?.updatedAt === 'object') delete schema.properties.updatedAt.default
    return schema
}

export function rowShape(entity: Entity): z.ZodObject {
    const { parent, fields } = RECORDS[entity]
    const row = z.object({
        ...Object.fromEntries(BASE_FIELDS[parent].map((name) => [name, name === 'seq' ? z.int() : z.string()])),
        ...Object.fromEntries(Object.entries(fields).map(([name, { rule }]) => [name, rule(valueShapes)])),
    })
    const card = z.object({ name: z.string(), phone: z.string().nullable(), email: z.string().nullable() })
    return entity === 'cases' ? row.extend({ clientCard: card.nullish().describe('Only on a colleague’s case') }) : row
}

/** Splits a route's one input into the parts of a request. */
function schemaOf({ method, path, summary, access, input, output, headers }: Described): FastifySchema {
    const { properties = {}, required = [] } = input ? jsonSchema(input) : {}
    const part = (place: string, inPath: boolean): object => {
        const names = Object.keys(properties).filter((name) => path.split('/').includes(`:${name}`) === inPath)
        const fields = Object.fromEntries(names.map((name) => [name, properties[name]]))
        const needed = required.filter((name) => names.includes(name))
        return names.length > 0 ? { [place]: { type: 'object', properties: fields, required: needed } } : {}
    }
    return {
        summary,
        security: access === 'public' ? [] : [{ token: [] }],
        ...part('params', true),
        ...part(method === 'GET' || method === 'DELETE' ? 'querystring' : 'body', false),
        ...(headers && { headers: jsonSchema(headers) }),
        response: { 200: { description: 'Done', ...jsonSchema(output ?? z.looseObject({})) }, default: ERROR },
    }
}

/** Call before adding routes. Zod checks their input, so their schemas are made only when the document is asked for. */
export async function describeRoutes(app: FastifyInstance): Promise<void> {
    await app.register(swagger, {
        openapi: {
            openapi: '3.1.0',
            info: { title: 'Advocate Diary', version: product.version },
            servers: [{ url: '/api' }],
            components: { securitySchemes: { token: { type: 'http', scheme: 'bearer' } } },
        },
        transform: ({ url, route }) => ({ url, schema: schemaOf(route.config?.described as Described) }),
    })
}
