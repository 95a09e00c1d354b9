import { expect, it } from 'vitest';
import { inQuotes } from './inQuotes';

it.each([
  ["I'm sorry.", "“I'm sorry.”"],
  ['Sorry for saying "fine" and “go away”.', '“Sorry for saying ‘fine’ and ‘go away’.”'],
  ['"됐어"라고 했던 것, 미안해.', '“‘됐어’라고 했던 것, 미안해.”'],
  ['Sorry about the 55" TV.', '“Sorry about the 55" TV.”'],
])('sets %s as %s', (line, shown) => expect(inQuotes(line)).toBe(shown));
