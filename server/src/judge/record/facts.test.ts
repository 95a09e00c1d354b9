import { plainlyTyped } from '@couple-verdict/contract';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { courtWords } from './facts';
import { readAccount } from '../testimony';
import { voiceOf } from '../../text/turning/grammar';
import { asPromise } from '../../text/turning/koreanEndings';

function lastOf(text: string) {
  const account = readAccount('A', { text, chatSpeaker: null }, []);
  const sentence = account.sentences.at(-1)!;
  const deeds = sentence.clauses.flatMap(({ doer, deed }) =>
    deed ? `${doer}: ${deed(voiceOf(doer === 'partner' ? doer : 'writer', 'I', 'you'))}` : [],
  );
  return { fact: courtWords(account, sentence), deeds };
}

describe('a fact', () => {
  test.each([
    [
      'I do all the laundry and I never keep score.',
      '{A} does all the laundry and they never keep score.',
    ],
    ["I'm tired and I don't cook.", "{A} is tired and they don't cook."],
    ['so my gf said "I hate my job" to me', '{B} said "I hate my job" to {A}.'],
    ['My wife lost her keys. I told her off.', '{A} told {B} off.'],
    ['We agreed to save our money.', 'The two agreed to save their money.'],
    ['My husband was out. My brother came. He shouted at me.', 'He shouted at {A}.'],
    ['My husband was helping his brother. He forgot me.', '{B} forgot {A}.'],
    [
      'My boyfriend still texts his previous girlfriend.',
      '{B} still texts his previous girlfriend.',
    ],
    [
      'My girlfriend was out. Her mom is a nurse. We met at six. She shouted at me.',
      '{B} shouted at {A}.',
    ],
    [
      'My girlfriend was out. I rang my mom. She was cross. She shouted at me.',
      'She shouted at {A}.',
    ],
    ["My wife was out. I went to my mom's to help her.", "{A} went to their mom's to help her."],
    ['My lovely wife took the car.', '{B} took the car.'],
    ['I sold my boyfriends car.', '{A} sold {B}’s car.'],
    ['I am not a very considerate boyfriend.', '{A} is not a very considerate boyfriend.'],
    ['My wife slept, so I shook her awake.', '{B} slept, so {A} shook her awake.'],
    ['My wife was ill. I gave her flowers.', '{A} gave {B} flowers.'],
    ['He goes you never listen to me', '{A} states: “He goes you never listen to me”'],
    ['제가 남자친구한테 전화를 안 했어요', '{A}가 {B}한테 전화를 안 했다.'],
    ['남편이 "내가 알아서 해"라고 하더라고요ㅠㅠ', '{B}이 "내가 알아서 해"라고 했다.'],
    ['사고가 난 줄 알고 전 남친한테 물어봤음', '사고가 난 줄 알고 전 남친한테 물어봤다.'],
    ['이번 달만 네 번째야', '{A}의 말: “이번 달만 네 번째야”'],
  ])('%s', (text, fact) => expect(lastOf(text).fact).toBe(fact));
});

describe("a deed, in its doer's voice", () => {
  test.each([
    [
      "I sat alone and my boyfriend didn't answer my calls.",
      ['writer: sitting alone', 'partner: not answering your calls'],
    ],
    [
      'She walked in and dumped pans on my desk because I was late.',
      ['partner: walking in and dumping pans on your desk', 'writer: being late'],
    ],
    ['I rang six times and was ignored all night.', ['writer: ringing six times']],
    ['My wife started shouting at me.', ['partner: shouting at you']],
    ['I waited an hour.', []],
    ['I told my wife so.', []],
    ['Now I have to stop.', []],
    ["I just don't get this.", []],
    ['저는 화가 나서 집에 가 버렸어요.', ['writer: 화가 나서 집에 가 버렸던 것']],
    ['I lost my temper.', ['writer: losing my temper']],
    ['I feel that he ignores me.', []],
    ['If I had called him first.', []],
    ['My sister shouted at my husband.', []],
    ['서운하다고 했더니 "그게 뭐 대수냐"라고 했어요.', ['partner: "그게 뭐 대수냐"라고 했던 것']],
    ['언제 주냐고 묻길래 "쪼잔하게 왜 그래"라고 했음', ['writer: "쪼잔하게 왜 그래"라고 했던 것']],
    ['아내가 제 피규어를 전부 버렸어요.', ['partner: 네 피규어를 전부 버렸던 것']],
    ['여자친구가 자는 사진을 인스타에 올렸어요.', ['null: 네가 자는 사진을 인스타에 올렸던 것']],
  ])('%s', (text, deeds) => expect(lastOf(text).deeds).toEqual(deeds));
});

test.each([
  ['내가 꼭 챙기겠습니다.', '내가 꼭 챙길게.'],
  ['다시는 늦지 않겠다.', '다시는 늦지 않을게.'],
  ['먼저 말할게요!', '먼저 말할게.'],
  ['앞으로는 잘해야겠다.', '앞으로는 잘할게.'],
  ['챙겨야겠다.', null],
  ['준비를 잘하자.', null],
])('a Korean promise: %s', (written, sent) => expect(asPromise(written)).toBe(sent));

test('any jumble of words turns with its quotations and numbers intact', () => {
  const words =
    `I my me he her she's we didn't never was had to and but when said told left wife sister 9:30 $40 "I hate my job" , . ( 😀 제가 남친이 했더니 안 갔어요`.match(
      /"[^"]+"|\S+/g,
    )!;
  const jumbles = fc.array(fc.constantFrom(...words), { minLength: 1, maxLength: 14 });
  const kept = (text: string) => text.match(/I hate my job|\d+|never|didn't/g);
  fc.assert(
    fc.property(jumbles, (jumble) => {
      const account = readAccount('A', { text: jumble.join(' '), chatSpeaker: null }, []);
      for (const sentence of account.sentences) {
        expect(
          kept(
            courtWords(account, sentence)
              .replace(/Never/, 'never')
              .replace(/Didn't/, "didn't"),
          ),
        ).toEqual(kept(sentence.quote));
        for (const { deed } of sentence.clauses) deed?.(voiceOf('writer', 'I', 'you'));
      }
    }),
    { seed: 11, numRuns: 150 },
  );
});

const TYPED = `My boyfriend didn't come to the dinner that I had been planning for weeks. He said "it's only a meal, get over it" and I'm still upset.`;

test.each([
  ['curly marks', TYPED.replace(/"(.*)"/, '“$1”').replaceAll("'", '’')],
  ['marks turned the wrong way', TYPED.replace(/"(.*)"/, '”$1“')],
  ['doubled and unbreakable spaces', TYPED.replaceAll(' ', '  ').replace('He  ', 'He\u00a0')],
  ['no space after a full stop', TYPED.replace('. He', '.He')],
  ['a hard wrap', TYPED.replace('been planning', 'been\nplanning')],
])('a story with %s gives the same facts and doers', (_kind, text) => {
  const read = (story: string) => {
    const account = readAccount('A', { text: story, chatSpeaker: null }, []);
    return account.sentences.map((sentence) => [
      plainlyTyped(courtWords(account, sentence)),
      sentence.clauses.map(({ doer, deed, said }) => [doer, deed !== null, said.length]),
    ]);
  };
  expect(read(text)).toEqual(read(TYPED));
});
