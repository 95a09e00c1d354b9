import { expect, it } from 'vitest';
import { plainDisclosure } from './plainDisclosure';

const inMessage = (text: string) =>
  ['me', 'partner'].map((from) => plainDisclosure({ exhibit: { messages: [{ from, text }] } }));

it.each([
  ['abuse', "Shut up. I'll kill you if you leave"],
  ['abuse', 'you slapped me in front of the kids'],
  ['abuse', 'I’m sorry for hitting you'],
  ['abuse', 'i will post your nudes'],
  ['abuse', '헤어지면 죽여버릴 거야'],
  ['abuse', '어제 때려서 미안해'],
  ['selfHarm', 'i want to die'],
  ['selfHarm', '그냥 죽고 싶어'],
  [null, 'beats me'],
  [null, 'hit me up later'],
  [null, "I'll hit you up later"],
  [null, "I'll beat you at chess"],
  [null, "I'll kill you lol"],
  [null, 'you kicked me out of the group'],
  [null, '너 죽여버릴 거야 ㅋㅋㅋ'],
  [null, '배고파 죽겠다'],
])('finds %s in the message %j, whoever sent it', (kind, text) =>
  expect(inMessage(text)).toEqual([kind, kind]),
);
