import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { LONGEST_SENTENCE, splitSentences } from './sentences';

describe('splitSentences', () => {
  // A bar marks each place where a sentence ends.
  it.each([
    'He was late. |I waited! |Was that fair?',
    'he was late. |i waited.|Then I left',
    'Dr. Kim saw us at 7 p.m. and charged $3.50 for tea. |We left.',
    'She said "No. Leave me alone." and hung up. |I called back.',
    'He said “I’m done. Goodbye.” |That hurt.',
    "He said 'I can't. Not now' and left. |I didn't follow.",
    "It's my parents' house. |He doesn't care. |The kids' room is a mess.",
    'I mean... maybe I was wrong. |Maybe not.',
    'he forgot again\n|i was so mad\n|whatever',
    'We had agreed weeks ago that Saturday would be spent at\nhis place, and then on Friday night he suddenly told me that\nI was not invited.\n\n|I cried.',
    '1. He was late.\n|2. He lied.',
    'I was furious. 😡 |He laughed.',
    '어제 싸웠어요.|남친이 늦었거든요.',
    '어제 싸웠어요 ㅋㅋ |남친이 또 늦었음 |진짜 화났다 |제가 이상한가요',
    '진짜 어이없네ㅋㅋㅋ |근데 사과도 안 함',
    '남친이 "몰라. 알아서 해요"라고 했어요 |그래서 나왔어요',
    '미안해요 라고만 하고 끊었어요',
    '2027. 1. 6. 오후에 만났습니다. |늦었더군요.',
    '필요 없는 물건을 바다 건너에서 주문했어요',
  ])('%j', (marked) => {
    const expected = marked.split('|').map((sentence) => sentence.trim());
    expect(splitSentences(marked.replaceAll('|', ''))).toEqual(expected);
  });

  it.each(['he came home late again but i had cooked ', '남친이 또 늦게 왔는데 '])(
    'cuts a run-on of %j at its clauses',
    (clause) => {
      const sentences = splitSentences(clause.repeat(40));
      expect(Math.max(...sentences.map(({ length }) => length))).toBeLessThanOrEqual(
        LONGEST_SENTENCE,
      );
      expect(sentences[1]).toMatch(/^(?:but|남친이)/);
    },
  );

  it('gives exact substrings, in order, and loses only white space', () => {
    const piece = fc.oneof(
      fc.constantFrom(' ', '\n', '. ', '"', "'", '했어요', 'ㅋㅋ', '😀', 'He', '…', '?'),
      fc.string({ unit: 'grapheme' }),
    );
    fc.assert(
      fc.property(fc.array(piece, { size: 'large' }), (pieces) => {
        let rest = pieces.join('').trim();
        for (const sentence of splitSentences(pieces.join(''))) {
          expect(sentence !== '' && rest.startsWith(sentence)).toBe(true);
          rest = rest.slice(sentence.length).trimStart();
        }
        expect(rest).toBe('');
      }),
      { seed: 1, numRuns: 50 },
    );
  });
});

it.each([
  ['010-1234-\n5678', 'He rang'],
  ['jo.Kim@example.com', 'He wrote to'],
  ['카톡 아이디\njo92', '그 사람'],
  ['010 1234 5678', `${'word '.repeat(54)}ring`],
])('never cuts %j in two, which would get it past the mask', (contact, before) => {
  const sentences = splitSentences(`${before} ${contact} ${'word '.repeat(20)}`);
  expect(sentences.filter((sentence) => sentence.includes(contact))).toHaveLength(1);
});
