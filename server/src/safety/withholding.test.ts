import { expect, it } from 'vitest';
import { withoutSentences } from './withholding';

it.each([
  ['We argued. I want to die. He left.', ['I want to die.'], 'We argued. He left.'],
  ['죽고 싶다\n싸웠어요\n약 먹고 죽고 싶다', ['죽고 싶다', '약 먹고 죽고 싶다'], '싸웠어요'],
  ['죽고 싶다\nㅠㅠ', ['죽고 싶다'], ''],
])('%j less %j is %j', (text, sentences, rest) => {
  expect(withoutSentences(text, sentences)).toBe(rest);
});
