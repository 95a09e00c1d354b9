import { errorReplySchema, OAUTH_APP_RETURN } from '@couple-verdict/contract';
import fc from 'fast-check';
import { afterAll, expect, it } from 'vitest';
import { aiRequests, aiUsage } from '../../features/aiRequests/tables';
import { STORY } from '../../testing/caseSteps';
import { listOperations, type Operation, type Schema } from '../../testing/openApi';
import { startOpenIdProvider } from '../../testing/openIdProvider';
import { createSamples } from '../../testing/samples';
import { startTestServer } from '../../testing/testServer';

const seed = Number(process.env.BAD_INPUT_SEED ?? 1);
const numRuns = Number(process.env.BAD_INPUT_RUNS ?? 15);

const provider = await startOpenIdProvider();
const server = await startTestServer({ settings: provider.settings });
afterAll(() => Promise.all([server.close(), provider.close()]));
let samples = await createSamples(server);

const oddText = fc.oneof(
  fc.constantFrom(
    ...['', ' ', '\0', '\ud800', '\u200b', '\u202e', '\r\nX: y', '😀', '자해', '%', '%00', '%ff'],
    ...[
      "'; drop table users; --",
      '$1',
      '\\u0000',
      '{A}',
      '</statement>',
      '__proto__',
      'constructor',
    ],
    ...[
      '-1',
      '0',
      '1.5',
      '1e99',
      '2147483648',
      '9'.repeat(15),
      '9'.repeat(30),
      '1.2.3',
      'x'.repeat(4000),
    ],
  ),
  fc.string({ unit: 'binary' }),
);
const oddValue = fc.oneof(
  oddText,
  fc.jsonValue({ maxDepth: 2 }),
  fc.constantFrom(undefined, null, -1, 2 ** 31, 2 ** 53 - 1, 1e308),
);
const brokenBody = fc.constantFrom(
  '',
  '{',
  'null',
  '[]',
  '{"__proto__":{"a":1}}',
  '['.repeat(30_000) + ']'.repeat(30_000),
);

const mostly = <Value>(usual: fc.Arbitrary<Value>, rare: fc.Arbitrary<Value>) =>
  fc.oneof({ arbitrary: usual, weight: 5 }, rare);

function realValues(name: string, path: string): unknown[] | undefined {
  const { ids, openInvitePath, blockedJurorNo, owner } = samples;
  return {
    id: [ids[path.split('/')[1]!]],
    targetId: Object.values(ids),
    token: [openInvitePath.split('/').at(-1)],
    jurorNo: [blockedJurorNo],
    cursor: ['', '1', '1.1', '9'.repeat(15)],
    email: ['ann@example.com'],
    code: ['123456'],
    time: ['21:03', null],
    day: ['2027-01-09', null],
    refreshToken: [owner.tokens.refreshToken],
    returnTo: [OAUTH_APP_RETURN],
  }[name];
}

/** Most values fit, so that the odd one among them gets past validation and reaches the database. */
function valueFor(name: string, schema: Schema, path: string): fc.Arbitrary<unknown> {
  const choices = schema.enum ?? realValues(name, path);
  if (choices) return mostly(fc.constantFrom(...choices), fc.oneof(oddValue, fc.uuid()));
  if (schema.properties)
    return mostly(fieldsFor(Object.entries(schema.properties), path), oddValue);
  if (schema.items)
    return mostly(
      fc.array(valueFor(name, schema.items, path), { minLength: 1, maxLength: 2 }),
      oddValue,
    );
  if (schema.type === 'boolean') return mostly(fc.boolean(), oddValue);
  if (schema.type !== 'string') return mostly(fc.nat(3), oddValue);
  const { minLength = 1, maxLength = 200 } = schema;
  const nearlyFitting = fc.oneof(
    oddText.map((odd) => STORY.slice(0, minLength + 5) + odd),
    oddText.map((odd) => ''.padEnd(maxLength, odd)),
  );
  return mostly(nearlyFitting, oddValue);
}

const fieldsFor = (fields: [string, Schema][], path: string) =>
  fc.record(
    Object.fromEntries(fields.map(([name, schema]) => [name, valueFor(name, schema, path)])),
  );

const asText = (value: unknown) =>
  typeof value === 'string' ? value : (JSON.stringify(value) ?? '');
/** A percent sign is sent as it is, to make broken escapes. */
const inUrl = (value: unknown) =>
  encodeURIComponent(asText(value).toWellFormed()).replaceAll('%25', '%');

function requestsFor({ method, path, parameters = [], requestBody }: Operation) {
  const placedIn = (place: string) =>
    fieldsFor(
      parameters.filter((each) => each.in === place).map(({ name, schema }) => [name, schema]),
      path,
    );
  const schema = requestBody?.content['application/json']?.schema;
  return fc
    .record({
      params: placedIn('path'),
      query: placedIn('query'),
      headers: placedIn('header'),
      locale: oddText,
      type: mostly(
        fc.constant('application/json'),
        fc.constantFrom('text/plain', 'multipart/form-data'),
      ),
      body: schema
        ? mostly(
            valueFor('body', schema, path).map((body) => JSON.stringify(body)),
            brokenBody,
          )
        : brokenBody,
    })
    .map(({ params, query, headers, locale, type, body }) => ({
      path: path.replace(/\{(\w+)\}/g, (_match, name) => inUrl(params[name])),
      query: Object.entries(query)
        .map(([name, value]) => `${name}=${inUrl(value)}`)
        .join('&'),
      headers: [
        ['Content-Type', type],
        ...Object.entries({ ...headers, 'Accept-Language': locale, 'X-Region': locale }).map(
          ([name, value]) => [name, inUrl(value).slice(0, 1000)],
        ),
      ],
      body: method === 'GET' ? undefined : body,
    }));
}

it.each(await listOperations(server.nobody))(
  '$method $path answers bad input without a server error',
  async (operation) => {
    const { method } = operation;
    await server.services.db.delete(aiUsage);
    const callers = [server.nobody, samples.partner, samples.juror, samples.owner];
    const statuses = new Set<number>();

    await fc.assert(
      fc.asyncProperty(requestsFor(operation), async ({ path, query, headers, body }) => {
        for (const { tokens } of callers) {
          const response = await fetch(`${server.url}${path}?${query}`, {
            method,
            body,
            headers: tokens
              ? [...headers, ['Authorization', `Bearer ${tokens.accessToken}`]]
              : headers,
            redirect: 'manual',
          });
          const reply = await response.text();
          statuses.add(response.status);
          expect(response.status, reply).toBeLessThan(500);
          if (response.status >= 400) errorReplySchema.parse(JSON.parse(reply));
        }
      }),
      { seed, numRuns, endOnFailure: true },
    );

    expect([...statuses], 'the callers were signed in').not.toEqual([401]);
    if (method === 'DELETE' || /\/(sign-out|leave)$/.test(operation.path))
      samples = await createSamples(server);
    else await samples.owner.patch(`/cases/${samples.ids.cases}`, { visibility: 'public' });
  },
);

it('logs no error for the work that such input set off', async () => {
  await expect.poll(() => server.services.db.$count(aiRequests)).toBe(0);
  expect(server.logLines.filter((line) => JSON.parse(line).level >= 50)).toEqual([]);
});
