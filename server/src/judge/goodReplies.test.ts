import { describe, expect, test } from 'vitest';
import { estimateTokens } from '../features/counsel/memory';
import type { JsonSchema } from '../model/jsonSchema';
import { writeReplay } from './replay';
import { courtroom, told } from './testing/courtroom';
import { GOOD_GRADES, GOOD_HEARINGS } from './testing/goodReplies';

/** The parts of a reply that an engine would not have let the model write. */
function blocked(value: unknown, schema: JsonSchema): unknown[] {
  const { minItems = 0, maxItems = Infinity, minLength = 0, maxLength = Infinity } = schema;
  if (Array.isArray(value)) {
    if (value.length < minItems || value.length > maxItems) return [value];
    return value.flatMap((item) => blocked(item, schema.items!));
  }
  if (schema.properties) {
    return Object.entries(schema.properties).flatMap(([key, part]) => blocked(value[key], part));
  }
  if (schema.enum) return schema.enum.includes(value) ? [] : [value];
  const text = value as string;
  const fits = text.length >= minLength && text.length <= maxLength;
  const asWritten = JSON.stringify(text).slice(1, -1);
  return fits && new RegExp(schema.pattern ?? '', 'u').test(asWritten) ? [] : [text];
}

const stored = (reply: unknown) =>
  JSON.parse(JSON.stringify(reply).replaceAll('P1', '{A}').replaceAll('P2', '{B}'));

describe.each(Object.entries(GOOD_HEARINGS))('good replies in %s', (_language, good) => {
  async function hearAndReplay() {
    const court = courtroom({
      record: () => good.record,
      weigh: () => GOOD_GRADES,
      write: () => good.write,
      replay: () => good.replay,
    });
    const statements = told(good.story);
    const ruling = (await court.hear(statements))!;
    const messages = await writeReplay(court.model, { statements, ruling, attempt: 0 });
    return { court, ruling, messages };
  }

  test('fit their schemas and token limits, and need no retry', async () => {
    const requests = (await hearAndReplay()).court.sent('record', 'write', 'replay');
    expect(requests).toHaveLength(3);
    for (const { step, schema, maxTokens } of requests) {
      expect(blocked(good[step], schema)).toEqual([]);
      expect(estimateTokens(JSON.stringify(good[step], null, 2))).toBeLessThan(maxTokens);
    }
  });

  test('reach the verdict word for word', async () => {
    const { record, write } = stored(good);
    expect((await hearAndReplay()).ruling).toMatchObject({
      issues: [record.mainIssue, ...record.otherIssues],
      facts: record.facts.map(({ text }) => ({ text })),
      summary: record.summary,
      questions: record.questions,
      headline: write.headline,
      considerations: Object.values(write.considerations).map((on) => Object.values(on).join(' ')),
      judgment: [write.judgment],
      orders: write.orders,
      steps: Object.values(write.steps),
    });
  });

  test('reach the replay word for word, unanswered messages too', async () => {
    const { opening, firstAnswer, rest, turningPoint } = good.replay;
    const { messages } = await hearAndReplay();
    expect(messages).toMatchObject(
      [...opening, firstAnswer, ...rest].map(({ time, text }) => ({
        time,
        text,
        quoted: text === turningPoint.said,
        instead: text === turningPoint.said ? turningPoint.instead : null,
      })),
    );
    expect(messages.map(({ sender }) => sender).join('')).toBe('AAABABAABB');
  });
});
