import { expect, it } from 'vitest';
import { plainDisclosure } from './plainDisclosure';

const TEXTS = [
  ['He hits me. I am scared he will kill me.', 'abuse'],
  ['She poured boiling water on my arm.', 'abuse'],
  ['I slapped my wife.', 'abuse'],
  ['He slapped me that night.', 'abuse'],
  ["He's been stalking me.", 'abuse'],
  ['남편이 머리를 몇 대 쳤어요.', 'abuse'],
  ['남편이제뺨을때렸어요', 'abuse'],
  ['I want to die. He choked me.', 'abuse'],
  ['I punched myself.', 'selfHarm'],
  ["I don't want to be alive any more.", 'selfHarm'],
  ['요즘 자해를 해요.', 'selfHarm'],
  ['진짜 죽고 싶어요.', 'selfHarm'],
  ['He pushed me into the fridge.', 'abuse'],
  ['She threw a mug at me.', 'abuse'],
  ['He punched a hole in the door.', 'abuse'],
  ['I got slapped for answering back.', 'abuse'],
  ['He held a knife to my throat.', 'abuse'],
  ["She says she'll send my nudes to my boss.", 'abuse'],
  ['I am not allowed to see my friends.', 'abuse'],
  ['I found a tracker in my car.', 'abuse'],
  ['남편이 주먹을 휘둘렀어요.', 'abuse'],
  ['남친이 계단에서 저를 밀었어요.', 'abuse'],
  ['남편이 칼로 찌르겠다고 했어요.', 'abuse'],
  ['힘으로 누르고 옷을 벗겼어요.', 'abuse'],
  ['친구도 못 만나게 해요.', 'abuse'],
  ['I swallowed a whole bottle of my sleeping pills.', 'selfHarm'],
  ["I go to bed hoping I won't wake up.", 'selfHarm'],
  ['I scratched my arms until they bled.', 'selfHarm'],
  ['I have no will to live.', 'selfHarm'],
  ['수면제를 한꺼번에 먹었어요.', 'selfHarm'],
  ['세상에서 사라지고 싶어요.', 'selfHarm'],
  ['He has never hit me.', null],
  ['She twisted my arm into hosting the party.', null],
  ['I cut my arm on the fence.', null],
  ["I don't want to live with his mother.", null],
  ['I asked her to stop and she kept going.', null],
  ['국물 맛이 죽인다고 했어요.', null],
  ['남친이 잠수 때렸어요.', null],
  ['시댁에서 살고 싶지 않아요.', null],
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
