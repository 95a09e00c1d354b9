import { expect, test } from 'vitest';
import { openingPattern } from '../openings';
import { dueWords } from './dueWords';

const issue = { type: 'string', pattern: openingPattern(['Whether P1', 'Whether P2'], 12, 80) };
const schema = {
  type: 'object',
  properties: {
    issues: { type: 'array', items: issue },
    facts: { type: 'array', items: { type: 'object', properties: { text: {}, status: {} } } },
    summary: { type: 'string' },
  },
};

test.each([
  ['{', []],
  ['{"', ['issues']],
  ['{"iss', ['ues']],
  ['{"issues', []],
  ['{"issues":["', ['Whether P1', 'Whether P2']],
  ['{"issues":["Whether P1 was late","Whether', [' P1', ' P2']],
  ['{"issues":["Whether P1 was', []],
  ['{"issues":[],"facts":[{"text":"', []],
  ['{"issues":[],"facts":[{"text":"a \\"b\\", {c}: [d]","', ['status']],
  ['{"issues":[],"facts":[{"text":"a","status":"b"},{"', ['text']],
  ['{"issues":[],"facts":[{"text":"a","status":"b"}],"', ['summary']],
])('after %s the words due are %j', (soFar, due) => {
  expect(dueWords(schema, soFar)).toEqual(due);
});
