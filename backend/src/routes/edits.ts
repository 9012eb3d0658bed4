import { setImmediate as nextTurn } from 'node:timers/promises'
import { LIMITS } from '@advocate-diary/domain/limits'
import { parseOrRefuse, shapes } from '@advocate-diary/domain/operations/shapes'
import { OPERATIONS } from '@advocate-diary/domain/operations/table'
import { invalid } from '@advocate-diary/domain/refusal'
import { type EditAnswer, HELD_BACK, type SentEdit, SYNC_LIMITS } from '@advocate-diary/domain/wire'
import { z } from 'zod'
import { refusalFor } from '../http/errors'
import { defineRoute, type MemberCall } from '../http/route'
import { applyOperation, exemptionsOf } from '../store/applyOperation'
import { CURSOR_HEADER, checkCursor, commitWrite } from '../store/commitRequest'

/** No edit is begun after this, so that the reply comes well before a device gives up on it. */
const LONGEST_MS = 3_000

const BY_NAME = new Map(OPERATIONS.map((operation) => [operation.name, { operation, shape: operation.input(shapes) }]))

const NOT_TRIED: EditAnswer = { status: HELD_BACK, code: 'held_back', message: 'This waits for an earlier edit.' }

async function apply(call: MemberCall, { id, name, input }: SentEdit): Promise<EditAnswer> {
    const known = BY_NAME.get(name)
    if (!known) throw invalid('name', 'The server is too old for this edit. Ask for it to be updated.', 'unknown_edit')
    const { operation, shape } = known
    const given = parseOrRefuse(shape, input)
    const { position } = await commitWrite(call, id, exemptionsOf(operation, given), (commit) =>
        applyOperation(commit, operation, given, Object.hasOwn(input, 'updatedAt')),
    )
    return { status: 200, position }
}

function answerTo(error: Error, { services, request }: MemberCall): EditAnswer {
    const { status, code, message, fields } = refusalFor(error, request, services)
    // The cursor is the whole request's.
    if (status === 410) throw error
    return { status, code, message, fields }
}

export const editsRoute = defineRoute({
    method: 'POST',
    path: '/sync/edits',
    summary: 'Apply queued operations in order, each on its own. Send again those that get no answer',
    access: 'member',
    input: z.object({
        edits: shapes.many(
            z.object({
                id: shapes.filled(LIMITS.label).describe('Its idempotency key'),
                name: z.string(),
                input: z.looseObject({}),
                subjects: z
                    .array(z.string())
                    .optional()
                    .describe('It is not tried after a failed edit of one of these'),
            }),
            SYNC_LIMITS.edits,
        ),
    }),
    headers: CURSOR_HEADER,
    output: z.object({ answers: z.array(z.looseObject({ status: z.int(), position: z.int().optional() })) }),
    async handle({ edits }, call) {
        await checkCursor(call)
        const deadline = performance.now() + LONGEST_MS
        const failed = new Set<string>()
        const answers: EditAnswer[] = []
        for (const { subjects = [], ...edit } of edits) {
            const answer = subjects.some((subject) => failed.has(subject))
                ? NOT_TRIED
                : await apply(call, edit).catch((error: Error) => answerTo(error, call))
            answers.push(answer)
            if (answer.status !== 200) for (const subject of subjects) failed.add(subject)
            if (performance.now() > deadline) break
            await nextTurn()
        }
        return { answers }
    },
})
