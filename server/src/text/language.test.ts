import { describe, expect, it } from 'vitest';
import { isHeardLanguage, isWrittenIn, languageOf } from './language';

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

describe('isHeardLanguage', () => {
  it.each([
    'ngl bf ghosted me all wknd n then txted wyd like nothing happened smh im so done fr',
    'omg sooo he legit yeeted my fone lol n i was like bruh wtf?? idk tbh kinda sus ngl',
    'gf mad bc i played valorant til 3am lmao, said im cringe. aita?? we been fightin since',
    'Alejandro forgot dinner at Casa Guadalupe. Maria Fernanda paid. Later Alejandro blamed traffic.',
    'Late again. No call, no text. Dinner ruined. Second time. Zero apology. Furious.',
    'u said 8\nya ik\nso where r u\nomw\nbruh\nchill\nnah im done\nk whatever\nwow ok',
    'HE NEVER DOES THE DISHES AND I AM SO TIRED OF ASKING HIM EVERY SINGLE NIGHT',
    'My novio told me "no me importa, haz lo que quieras" and left me at the restaurant with the bill.',
    'me n him was finna go out but he aint even show up, talm bout he forgot. boy bye',
    'wah he damn jialat sia, say meet 7pm then never come, i wait until siao liao lah',
    'hubby forgot anniversary, bought zero gifts, went golfing instead, mil defends him',
    'my boyfrend dosnt lisen wen i tel him abut my day and alwais luks at his fone',
    'Boyfriend ate pizza, lasagna, tiramisu solo. Menu bill: $120. No sorry, no nada.',
    'he said 何でもいい and went to bed, and I was left to clean up after the party by myself',
    'soooo annoyinggg he kept sayinggg brb brb brb n never came backkk ughhhh 😭😭😭',
    '남친이 Netflix랑 YouTube만 보고 League of Legends 하느라 카톡 read만 함',
    'Tiramisu al caffè 먹자더니 Dolce Gabbana 매장에서 두 시간 기다리게 함',
    '[María José] [오후 3:01] where are you\n[José María] [오후 3:02] still at work',
    '12345 😭',
  ])('hears %j', (text) => expect(isHeardLanguage(text)).toBe(true));

  it.each([
    'Mi novio llegó dos horas tarde a la cena y ni siquiera me pidió perdón.',
    'mi novia no me contesta los mensajes y dice q soy un pesado, no se q hacer',
    'Mon copain a oublié mon anniversaire et il est sorti avec ses amis toute la nuit.',
    'jsuis trop vénère mon mec a encore ghosté tout le week-end pour jouer à League of Legends',
    'Mein Freund hat schon wieder den Abwasch nicht gemacht und war den ganzen Abend am Handy.',
    'Meu namorado esqueceu o nosso aniversário e ainda disse que eu estava exagerando.',
    'Bạn trai tôi đến muộn hai tiếng và không hề xin lỗi, tôi rất buồn và giận.',
    'Pacar saya datang terlambat dua jam dan tidak minta maaf sama sekali kepada saya.',
    'cowok gue telat lagi 2 jam terus gak minta maaf, malah main game sama temennya',
    'Il mio ragazzo è arrivato in ritardo di due ore e non mi ha nemmeno chiesto scusa.',
    'Mijn vriend was weer twee uur te laat en hij zei niet eens sorry tegen mij.',
    'Erkek arkadaşım iki saat geç kaldı ve benden özür bile dilemedi, çok kızgınım.',
    'Mój chłopak spóźnił się dwie godziny i nawet mnie nie przeprosił za to wszystko.',
    'Min pojkvän kom två timmar för sent och han bad inte ens om ursäkt efteråt.',
    'Nag-away kami ng boyfriend ko kasi late na naman siya at hindi man lang nag-sorry.',
    'Mi novio me dijo "I don\'t care" y se fue a ver Netflix con sus amigos toda la noche.',
    'Mpenzi wangu alichelewa saa mbili na hakuomba msamaha hata kidogo, nimekasirika sana.',
    '彼氏がまた約束の時間に二時間も遅れてきて、謝りもしませんでした。',
    '我男朋友又迟到了两个小时，还一直在看 Netflix，连道歉都没有。',
    'Мой парень опоздал на два часа и даже не извинился.',
    'تأخر زوجي ساعتين ولم يعتذر حتى',
    'แฟนมาสายสองชั่วโมงแล้วไม่ขอโทษเลย',
  ])('refuses %j', (text) => expect(isHeardLanguage(text)).toBe(false));

  it('goes by the whole of a long text, however it starts', () => {
    const spanish = 'Mi novio llegó dos horas tarde y no me pidió perdón. ';
    const english = 'He came two hours late and did not say sorry to me. ';
    expect(isHeardLanguage(spanish.repeat(10) + english.repeat(30))).toBe(true);
    expect(isHeardLanguage(english.repeat(10) + spanish.repeat(30))).toBe(false);
  });
});
