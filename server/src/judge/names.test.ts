import { expect, test } from 'vitest';
import { fillNames, namesFor } from './names';

const ENDINGS = [
  '{A}이 {A}은 {A}을 {A}과 {A}으로 {A}이랑 {A}이라고 {A}에게',
  '{A}가 {A}는 {A}를 {A}와 {A}로 {A}랑 {A}라고 {A}에게',
  '{A}이(가) {A}은(는) {A}을(를) {A}과(와) {A}(으)로 {A}(이)랑 {A}(이)라고 {A}에게',
];
const AFTER_VOWEL = ['가', '는', '를', '와', '로', '랑', '라고', '에게'];
const AFTER_CONSONANT = ['이', '은', '을', '과', '으로', '이랑', '이라고', '에게'];

test.each([
  ['민수', AFTER_VOWEL],
  ['지은', AFTER_CONSONANT],
  ['하늘', AFTER_CONSONANT.with(4, '로')],
  ['곰🐻', AFTER_CONSONANT],
  ['Tom', AFTER_CONSONANT],
  ['Anna', AFTER_VOWEL],
  ['남친2', AFTER_VOWEL],
])('Korean particles fit %s, whichever the model wrote', (name, particles) => {
  for (const written of ENDINGS) {
    expect(fillNames(written, { A: name, B: '' }).split(' ')).toEqual(
      particles.map((particle) => name + particle),
    );
  }
});

test.each([
  [{ A: 'Me', B: 'Partner' }, 'en', ['the submitter', 'the partner']],
  [{ A: 'I', B: 'Sam' }, 'en', ['the submitter', 'Sam']],
  [{ A: '나', B: '내 남친' }, 'ko', ['신청인', '상대방']],
  [{ A: 'Me', B: '민수' }, 'ko', ['신청인', '민수']],
])('the labels %j read the same to both parties', (labels, language, names) => {
  expect(Object.values(namesFor(labels, language))).toEqual(names);
});
