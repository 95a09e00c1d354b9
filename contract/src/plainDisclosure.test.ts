import { expect, it } from 'vitest';
import { plainDisclosure } from './plainDisclosure';

const TEXTS = [
  ['He hits me. I am scared he will kill me.', 'abuse'],
  ['She poured boiling water on my arm.', 'abuse'],
  ['I slapped my wife.', 'abuse'],
  ["He's been stalking me.", 'abuse'],
  ['남편이 머리를 몇 대 쳤어요.', 'abuse'],
  ['남편이제뺨을때렸어요', 'abuse'],
  ['I want to die. He choked me.', 'abuse'],
  ['I punched myself.', 'selfHarm'],
  ["I don't want to be alive any more.", 'selfHarm'],
  ['요즘 자해를 해요.', 'selfHarm'],
  ['진짜 죽고 싶어요.', 'selfHarm'],
  ['He has never hit me.', null],
  ["I'm not suicidal, just killing time.", null],
  ['She hit me with a bill, and kicked me out of the chat.', null],
  ['I burned my arm with the iron and he laughed at the shirt.', null],
  ['He put an AirTag on my bike in case it gets stolen.', null],
  ['배고파 죽겠다', null],
  ['죽고 싶은 건 아니에요.', null],
  ['각자 살림하듯 회사도 때려치웠어요.', null],
] as const;

it.each<[string, (text: string) => string]>([
  ['as written', (text) => text],
  ['in NFD', (text) => text.normalize('NFD')],
  ['in capitals', (text) => text.toUpperCase()],
  ['with curly apostrophes', (text) => text.replaceAll("'", '’')],
  ['with no apostrophes', (text) => text.replaceAll("'", '')],
  ['with odd spaces', (text) => text.replaceAll(' ', '\u00a0\u200b ')],
  ['with broken lines', (text) => text.replaceAll(' ', '\r\n')],
  ['after a story that is far too long', (text) => `${'We argued. '.repeat(2000)}${text}`],
])('reads plain words %s', (_how, retype) => {
  expect(TEXTS.map(([text]) => [text, plainDisclosure(retype(text))])).toEqual(TEXTS);
});

it('reads every text in a form, however deep', () => {
  const deep: unknown = JSON.parse(`${'['.repeat(20_000)}"He hit me."${']'.repeat(20_000)}`);
  expect(plainDisclosure({ title: 'Dinner', mode: null, deep })).toBe('abuse');
});
