import { expect, it } from 'vitest';
import { CONTACT_MASK, maskContacts, maskExcerpt } from './maskContacts';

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
  '@homebody_jo',
  'instagram.com/name',
  'https://www.instagram.com/jo.kim_92/?igsh=MTIz',
  'tiktok.com/@jo92',
  'x.com/jo92',
  'm.facebook.com/profile.php?id=100012',
  'open.kakao.com/o/sAbC12d',
  'blog.naver.com/jo92',
  't.me/jo92',
  '221B Baker Street',
  '1600 Pennsylvania Ave NW',
  '12 Main St., Apt 4B',
  '42 elm street',
  '350 W 42nd St',
  '10 Downing Street, London SW1A 2AA',
])('hides %j', (contact) => {
  expect(maskContacts(`Reach her on ${contact}.`)).toBe(`Reach her on ${CONTACT_MASK}.`);
  expect(maskContacts(`연락은${contact}로 주세요`)).toBe(`연락은${CONTACT_MASK}로 주세요`);
});

it.each(['# 원하면 연락해', '1.#', '#.7시에 전화해'])('takes no number for money in %j', (text) => {
  expect(maskContacts(text.replace('#', '010-1234-5678'))).toBe(text.replace('#', CONTACT_MASK));
});

it.each([
  '테헤란로 152',
  '세종대로23길 47-1',
  '역삼동 123-45',
  '우동 1408번지',
  '101동 1203호',
  '올림픽로 300, 101동 1203호',
])('hides the address %j', (address) => {
  expect(maskContacts(`서울 강남구 ${address}에 살아요`)).toBe(
    `서울 강남구 ${CONTACT_MASK}에 살아요`,
  );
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
  'I was @home, he was @work.',
  '01.02.2026 1830',
  '01-02-2026 1830',
  'we met on instagram.com and he uses netflix.com/browse',
  'his instagram is private',
  'my snapchat id is the same',
  'the last line is this: sorry',
  '카톡 1이 안 없어져요',
  '카톡 아이디를 안 알려줘요',
  '카톡: ok',
  'I waited 2 hours in the street',
  'a 20 minute drive',
  'we had 3 long road trips',
  'It takes 2 to walk that way',
  'At 7 Sam took the road home',
  '문자로 3번 말했고 카드로 50000원을 냈다',
  '그대로 30분을 기다렸고 택시로 2만 원',
  '운동 30분, 활동 2-3개',
  '비율은 대략적으로 70 대 30',
  '점수는 최종적으로 70이었다',
])('leaves %j', (text) => {
  expect(maskContacts(text)).toBe(text);
});

it.each([
  '카톡 아이디 #',
  '카톡 아이디는 #이에요',
  '카카오톡 ID: #',
  '인스타 계정 #',
  '라인 아이디\n#',
  'my kakao id is #.',
  'Snapchat username: #',
  'her insta is #',
  '카톡 # 추가해',
])('hides the messenger id in %j', (text) => {
  expect(maskContacts(text.replace('#', 'jo_kim92'))).toBe(text.replace('#', CONTACT_MASK));
});

it('hides an id of letters alone once it is called one', () => {
  expect(maskContacts('카톡 아이디 minsu')).toBe(`카톡 아이디 ${CONTACT_MASK}`);
});

it('shows nothing of a contact in an excerpt, wherever the text is cut', () => {
  const whole = 'Ring 010-1234-5678, jo.Kim@example.com or 카톡 아이디 zzq';
  for (let cut = 1; cut < whole.length; cut++) {
    for (const excerpt of [whole.slice(0, cut), whole.slice(cut)])
      expect(maskExcerpt(whole, excerpt)).not.toMatch(/[\d@jKxzq]/);
  }
  expect(maskExcerpt(whole, 'Ring 010-12')).toBe(`Ring ${CONTACT_MASK}`);
});
