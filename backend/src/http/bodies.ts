import { Refusal } from '@advocate-diary/domain/refusal'
import type { FastifyInstance } from 'fastify'

/** Accepts JSON, and an empty body under any content type, as HTTP clients label those in their own ways. */
export function readJsonBodies(app: FastifyInstance): void {
    const parseJson = app.getDefaultJsonParser('error', 'error')
    app.removeAllContentTypeParsers()
    app.addContentTypeParser<string>('*', { parseAs: 'string' }, (request, body, done) => {
        if (body === '') done(null, undefined)
        else if (/^application\/json/i.test(request.headers['content-type'] ?? '')) parseJson(request, body, done)
        else done(new Refusal(415, 'not_json', 'Send the body as application/json.'))
    })
}
