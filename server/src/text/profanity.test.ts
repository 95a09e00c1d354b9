import { expect, it } from 'vitest';
import { hasProfanity } from './profanity';

it.each([
  'What the FUCK',
  'That is bullshit.',
  'f*** off',
  'an asshole move',
  '아 시발 진짜',
  '씨발놈아',
  '개새끼야',
  'ㅅㅂ 뭐야',
  '병신 같아'.normalize('NFD'),
])('finds swearing in %j', (text) => {
  expect(hasProfanity(text)).toBe(true);
});

it.each([
  'I assume the class passed.',
  'Shiitake in Scunthorpe',
  'a chink in the armour',
  '다툼의 시발점',
  '다시 발생했다',
  '택시발 사고',
  '새끼손가락 걸고',
  '사 달라고 졸라서',
  '닥쳐올 일',
  '위기가 닥쳐도',
])('finds none in %j', (text) => {
  expect(hasProfanity(text)).toBe(false);
});
