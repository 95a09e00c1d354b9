import { describe, expect, it } from 'vitest';
import { isWrittenIn, languageOf } from './language';

describe('languageOf', () => {
  it.each([
    ['He called me 바보 in front of my friends.', 'en'],
    ['남친이 Netflix랑 YouTube만 봐요', 'ko'],
    ['싸웠어요'.normalize('NFD'), 'ko'],
    ['[김민수] [오후 3:01] so?\n[이지은] [오후 3:02] fine', 'en'],
    [
      '2027년 1월 6일 오후 3:01, 김민수 : are you coming\n2027년 1월 6일 오후 3:02, 이지은 : no',
      'en',
    ],
    ['1/6/27, 3:01 PM - Min Su Kim: 어디야\n1/6/27, 3:02 PM - Ji Eun Lee: 집', 'ko'],
    ['12345', 'en'],
  ])('%j is %s', (text, language) => expect(languageOf(text)).toBe(language));

  it('does not depend on the order of the texts, even in a tie', () => {
    expect(languageOf('so late', '늦었어요')).toBe(languageOf('늦었어요', 'so late'));
  });
});

describe('isWrittenIn', () => {
  it.each([
    ['{A}가 {B}에게 Instagram DM을 보냈다고 주장한다.', 'ko', true],
    ['P1은 P2에게 사과한다.', 'ko', true],
    ['The partner was late.', 'ko', false],
    ['对方迟到了，应该道歉。', 'ko', false],
    ['상대방이 약속에 늦었고 没有道歉。', 'ko', false],
    ['Her fiancé called her 자기 at the café.', 'en', true],
    ['상대방이 늦었다.', 'en', false],
    ['Он опоздал.', 'en', false],
    ['19:00', 'ko', true],
  ] as const)('%j in %s: %s', (text, language, expected) => {
    expect(isWrittenIn(text, language)).toBe(expected);
  });
});
