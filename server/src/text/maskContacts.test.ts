import { expect, it } from 'vitest';
import { CONTACT_MASK, maskContacts } from './maskContacts';

it.each([
  '010-1234-5678',
  '01012345678',
  '010 1234 5678',
  '010.1234.5678',
  '010 - 1234 - 5678',
  '０１０-１２３４-５６７８',
  '공일공 일이삼사 오육칠팔',
  '010ㅡ1234ㅡ5678',
  '010~1234~5678',
  '010-1234-\n5678',
  '02-123-4567',
  '031)123-4567',
  '+82 10-1234-5678',
  '(415) 555-0132',
  '415.555.0132',
  '4155550132',
  '1-800-555-0132',
  '555-0132',
  '+1 (415) 555-0132',
  '07700 900123',
  '020 7946 0958',
  '+44 (0)20 7946 0958',
  '+33 6 12 34 56 78',
  '0412 345 678',
  '087 123 4567',
  '090-1234-5678',
  '06 12 34 56 78',
  '98765 43210',
  'josé.garcía@example.com',
  "o'brien@example.com",
  'jo92@네이버.com',
  'Jo.Kim+x@mail.example.co.kr',
  'jo @ example.com',
  '@jo_kim.92',
  '@92jo',
  '@j-kim',
  '@josé_k',
  '@민수_92',
])('hides %j', (contact) => {
  expect(maskContacts(`Reach her on ${contact}.`)).toBe(`Reach her on ${CONTACT_MASK}.`);
  expect(maskContacts(`연락은${contact}로 주세요`)).toBe(`연락은${CONTACT_MASK}로 주세요`);
});

it.each(['# 원하면 연락해', '1.#', '#.7시에 전화해'])('takes no number for money in %j', (text) => {
  expect(maskContacts(text.replace('#', '010-1234-5678'))).toBe(text.replace('#', CONTACT_MASK));
});

it('hides each of a list of numbers', () => {
  expect(maskContacts('010-1234-5678,010-8765-4321')).toBe(`${CONTACT_MASK},${CONTACT_MASK}`);
});

it.each([
  'on 2027-01-06 at 19:30',
  '2027. 1. 6. 오후 7:30',
  '06/01/2027 1930',
  'from 2019-2023',
  'Case 2027-0142',
  'a split of 30:70, or 50/50',
  '$1,250,000.00',
  '2500000000원',
  '₩3000000000',
  '500-1000 a month',
  '100 200 300',
  '60000 70000',
  '03.04.2027 10:30',
  'open 0900-1700',
  '+1000000 points',
  'meet @7pm or @ 8',
  'see you @7.',
])('leaves %j', (text) => {
  expect(maskContacts(text)).toBe(text);
});
