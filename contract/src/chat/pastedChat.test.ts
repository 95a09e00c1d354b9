import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { parsePastedChat } from './pastedChat';

const HEADERS = {
  'KakaoTalk on a PC': '[NAME] [오후 9:05] ',
  'KakaoTalk on a PC, in English': '[NAME] [9:05 PM] ',
  'a KakaoTalk export from Android': '2027년 1월 6일 오후 9:05, NAME : ',
  'a KakaoTalk export from iOS': '2027. 1. 6. 오후 9:05, NAME : ',
  'a KakaoTalk export on a 24-hour clock': '2027. 1. 6. 21:05, NAME : ',
  'a KakaoTalk export in English': 'Jan 6, 2027 at 9:05 PM, NAME : ',
  'WhatsApp on iOS': '\u200e[1/6/27, 9:05:33\u202fPM] NAME: ',
  'WhatsApp on iOS, on a 24-hour clock': '[06.01.2027, 21:05:33] NAME: ',
  'WhatsApp on Android': '1/6/27, 9:05 PM - NAME: ',
  'WhatsApp in India': '6/1/27, 9:05 p.m. - NAME: ',
  'WhatsApp on Android, on a 24-hour clock': '06/01/2027, 21:05 - NAME: ',
  'WhatsApp, copied on a phone': '[06/01, 21:05] NAME: ',
  'WhatsApp on the web': '[9:05 pm, 06/01/2027] NAME: ',
  'WhatsApp in Spanish': '6/1/27, 9:05\u00a0p.\u00a0m. - NAME: ',
  'WhatsApp with a dotted clock': '06.01.27 21.05 - NAME: ',
  'WhatsApp in Finnish': '6.1.2027 klo 21.05 - NAME: ',
  'WhatsApp in Canadian French': '2027-01-06, 21 h 05 - NAME: ',
  'WhatsApp in German': '06.01.27, 9:05 abends - NAME: ',
  'WhatsApp in Portuguese': '06/01/27, 9:05 da noite - NAME: ',
  'WhatsApp in Korean': '27. 1. 6. 오후 9:05 - NAME: ',
  'WhatsApp in Chinese': '[2027/1/6 晚上9:05:33] NAME: ',
  'WhatsApp in Arabic': '٦\u200f/١\u200f/٢٠٢٧، ٩:٠٥ م - NAME: ',
  'WhatsApp in the Buddhist era': '[6.1.2570 21:05:33] NAME: ',
  'WhatsApp on the web, with a dotted clock': '[21.05, 6.1.2027] NAME: ',
  'an old WhatsApp export': '06.01.27 21.05.33: NAME: ',
  'Telegram on a computer': 'NAME, [06.01.2027 21:05]\n',
  'Telegram in America': 'NAME, [1/6/27 9:05 PM]\n',
  'Telegram on a Mac': 'NAME, [6 Jan 2027 at 21:05:33]:\n',
  Discord: 'NAME — 01/06/2027 9:05 PM\n',
  'Discord, today': 'NAME — Today at 9:05 PM\n',
  'Discord in German': 'NAME — gestern um 21:05 Uhr\n',
  'Discord in Korean': 'NAME — 2027. 01. 06. 오후 9:05\n',
  LINE: '21:05\tNAME\t',
  'LINE in Japanese': '午後9:05\tNAME\t',
  WeChat: 'NAME 2027/01/06 21:05\n',
  'WeChat in Chinese': 'NAME 2027年1月6日 21:05:33\n',
  'the CSV of KakaoTalk on a Mac': '2027-01-06 21:05:33,"NAME",',
  'a typed chat with times': 'NAME (21:05): ',
};

const said = (text: string) =>
  parsePastedChat(text)?.lines.map(({ speaker, text }) => [speaker, text]);

describe('parsePastedChat', () => {
  it.each(Object.entries(HEADERS))('reads %s', (_source, header) => {
    const isAmbiguous = /6\/0?1\/\d+,? 21/.test(header);
    const day = /27|2570|٢٧/.test(header) && !isAmbiguous ? '2027-01-06' : null;
    const text = `${header.replace('NAME', '자기 ❤️')}we said 7:30, remember: dinner\r\n${header.replace('NAME', 'Sam Lee')}미안`;
    expect(parsePastedChat(text)).toEqual({
      speakers: ['자기 ❤️', 'Sam Lee'],
      lines: [
        { speaker: '자기 ❤️', day, time: '21:05', text: 'we said 7:30, remember: dinner' },
        { speaker: 'Sam Lee', day, time: '21:05', text: '미안' },
      ],
    });
  });

  it.each(Object.entries(HEADERS))('reads a name with brackets in %s', (_source, header) => {
    const turns = [
      ['민수', '어디야'],
      ['지은 [회사]', '가는 중'],
    ] as const;
    const text = turns.map(([name, words]) => header.replace('NAME', name) + words).join('\n');
    expect(said(text)).toEqual(turns);
  });

  it.each([
    'NAME: ',
    '- NAME: ',
    '> NAME: ',
    '**NAME:** ',
    '**NAME**: ',
    'NAME：',
    '**NAME:**\n',
    '**NAME**\n',
    '\n> NAME:\n',
    'NAME:\n\n',
  ])('reads a chat typed as %j, whatever the case of its names', (header) => {
    const lines = ['Me', 'Sam', 'me', 'SAM'].map((name) => `${header.replace('NAME', name)}no`);
    expect(said(lines.join('\n'))).toEqual(['Me', 'Sam', 'Me', 'Sam'].map((name) => [name, 'no']));
  });

  it('reads names and headings alike with either apostrophe', () => {
    expect(said("D'Arcy: hi\nMe: late\nD’Arcy: sorry\nHere’s why: he slept")).toEqual([
      ["D'Arcy", 'hi'],
      ['Me', 'late'],
      ["D'Arcy", 'sorry'],
      [null, 'Here’s why: he slept'],
    ]);
  });

  it('reads midnight and noon', () => {
    const chat = parsePastedChat('[민수] [오전 12:10] 자?\n[민수] [오후 12:10] 일어났어?');
    expect(chat?.lines.map(({ time }) => time)).toEqual(['00:10', '12:10']);
  });

  it('keeps narration apart from messages of several lines', () => {
    const text =
      'This is how it went:\nMe: where are you\nI’m cold\nSam: coming\n\nAn hour passed.\nMe: forget it\nWas I wrong?';
    expect(said(text)).toEqual([
      [null, 'This is how it went:'],
      ['Me', 'where are you\nI’m cold'],
      ['Sam', 'coming'],
      [null, 'An hour passed.'],
      ['Me', 'forget it'],
      [null, 'Was I wrong?'],
    ]);
  });

  it.each([
    '민수 님과 카카오톡 대화',
    '저장한 날짜 : 2027-01-06 22:00:00',
    '--------------- 2027년 1월 6일 수요일 ---------------',
    '--------------- Wednesday, January 6, 2027 ---------------',
    '2027년 1월 6일 오후 9:05',
    '민수님이 나갔습니다.',
    '1/6/27, 9:05 PM - Messages and calls are end-to-end encrypted.',
    '1/6/27, 9:05 PM - Sam: <Media omitted>',
  ])('drops the line %j', (line) => {
    expect(said(`[민수] [오후 9:05] 야\n${line}\n[지은] [오후 9:06] 왜`)).toEqual([
      ['민수', '야'],
      ['지은', '왜'],
    ]);
  });

  it.each([
    '<Medien ausgeschlossen>',
    '<미디어 파일 제외됨>',
    '\u200e<attached: 00000012-PHOTO.jpg>',
    '<Anhang: 00000012-PHOTO.jpg>',
    'IMG-20270106-WA0003.jpg (file attached)',
    '\u200eGörüntü dahil edilmedi',
    'sticker omitted',
    'This message was deleted',
    'Se eliminó este mensaje.',
    '삭제된 메시지입니다.',
    'Missed voice call',
    'Voice call, 4 min',
    '사진 3장',
    '이모티콘',
    '[Sticker]',
    '☎ Call time 2:41',
  ])('takes %j for nobody’s words', (notice) => {
    const lines = ['Ana: so?', `Ben: ${notice}`, 'Ana: well'];
    expect(said(lines.map((line) => `[06/01/2027, 21:05:10] ${line}`).join('\n'))).toEqual([
      ['Ana', 'so?'],
      ['Ana', 'well'],
    ]);
  });

  it.each(['I deleted this message', '사진 보내 줘', '<3', 'missed you', 'call me', '[sigh]'])(
    'keeps %j as speech',
    (words) => expect(said(`21:05 - Ana: hi\n21:06 - Ben: ${words}`)?.[1]).toEqual(['Ben', words]),
  );

  it('keeps the words around an attachment, a reply’s label and a mark of editing', () => {
    expect(
      said(
        '21:05 - Ana: IMG-1.jpg (file attached)\nlook\n21:06 - Ben: no <This message was edited>',
      ),
    ).toEqual([
      ['Ana', 'look'],
      ['Ben', 'no'],
    ]);
    expect(
      said('Ana — 9:05 PM\nlook (edited)\nImage\nsee?\nBen — 9:06 PM\n[In reply to Ana]\nno'),
    ).toEqual([
      ['Ana', 'look'],
      ['Ana', 'see?'],
      ['Ben', 'no'],
    ]);
  });

  it.each(Object.entries(HEADERS))(
    'keeps messages of several lines whole in %s',
    (_source, header) => {
      const turns = [
        ['Ana', 'the rent\n\nit was due on\n2027-01-01\nremember'],
        ['Ben', 'stop\nyou never let go\n\nand you know it'],
      ] as const;
      const text = turns.map(([name, words]) => header.replace('NAME', name) + words).join('\n');
      expect(said(text)).toEqual(turns);
    },
  );

  it.each(Object.entries(HEADERS))('keeps the story around a paste of %s', (_source, header) => {
    const paste = `${header.replace('NAME', 'Ana')}late again\n${header.replace('NAME', 'Ben')}so?`;
    expect(said(`It began at 9:05 on Friday.\n${paste}\n\nI cried all night.`)).toEqual([
      [null, 'It began at 9:05 on Friday.'],
      ['Ana', 'late again'],
      ['Ben', 'so?'],
      [null, 'I cried all night.'],
    ]);
  });

  it.each([
    ['you never let go', 'Sam'],
    ['good night', 'Sam'],
    ['Was I wrong?', null],
    ['Then he slammed the door.', null],
    ['누가 더 잘못한 건가요?', null],
  ])('gives %j, under a typed chat, to %s', (words, speaker) => {
    const last = said(`Me: late again\nSam: stop\n${words}`)?.at(-1);
    expect(last).toEqual([speaker, speaker ? `stop\n${words}` : words]);
  });

  it('takes no word before a colon for a name, where names stand above their messages', () => {
    expect(said('> Ana:\nwe owe\nrent: 900\n\n> Ben:\nso\n\n> Ana:\npay')?.[0]).toEqual([
      'Ana',
      'we owe\nrent: 900',
    ]);
  });

  it('reads the quoted messages of a CSV and of LINE', () => {
    const turns = [
      ['Ana', 'first, this\n\nthen that'],
      ['Ben', 'fine'],
    ];
    expect(
      said(
        'Date,User,Message\n2027-01-06 21:05:00,"Ana","first, this\n\nthen that"\n2027-01-06 21:06:00,"Ben","fine"',
      ),
    ).toEqual(turns);
    expect(
      said(
        '[LINE] Chat with Ben\n\n21:05\tAna\t"first, this\n\nthen that"\n21:05\t\tBen unsent a message.\n21:06\tBen\tfine',
      ),
    ).toEqual(turns);
  });

  it('reads LINE on a computer, which leaves only spaces around a name', () => {
    const chat =
      '2027.01.06 Wednesday\n21:05 Ana Ruiz Well?\n21:06 Ben No\n21:07 Ana Ruiz Why\n21:08 Ben So';
    expect(said(chat)).toEqual([
      ['Ana Ruiz', 'Well?'],
      ['Ben', 'No'],
      ['Ana Ruiz', 'Why'],
      ['Ben', 'So'],
    ]);
  });

  it.each([
    '--------------- 2027년 1월 6일 수요일 ---------------',
    '--------------- Wednesday, January 6, 2027 ---------------',
    '2027/01/06 (Wed)',
    '2027/1/6(水)',
    'Wed, 06.01.2027',
    '6. Januar 2027',
  ])('takes the day from the divider %j', (divider) => {
    const chat = parsePastedChat(
      `Saved on: 2027/02/02 09:00\n\n${divider}\n21:05\tAna\thi\n21:06\tBen\tno`,
    );
    expect(chat?.lines.map(({ day }) => day)).toEqual(['2027-01-06', '2027-01-06']);
  });

  it.each([
    ['06/01/2027', null],
    ['13/01/2027', '2027-01-13'],
    ['1/13/27', '2027-01-13'],
    ['1/1/27', '2027-01-01'],
  ])('reads the lone day %s, on a 24-hour clock, as %s', (date, day) => {
    const chat = parsePastedChat(`${date}, 21:05 - Ana: hi\n${date}, 21:06 - Ben: no`);
    expect(chat?.lines[0]?.day).toBe(day);
  });

  it('settles the order of day, month and year from the whole chat', () => {
    const spellings = ['D/M/YY', 'M/D/YY', 'DD.MM.YYYY', 'MM-DD-YYYY', 'YY/MM/DD', 'YYYY. M. D.'];
    const spelled = (spelling: string, day: string) => {
      const [YYYY, MM, DD] = day.split('-') as [string, string, string];
      const parts = { YYYY, YY: YYYY.slice(2), MM, M: +MM, DD, D: +DD };
      return spelling.replace(/[YMD]+/g, (part) => String(parts[part as keyof typeof parts]));
    };
    const steps = fc.array(fc.integer({ min: 1, max: 5 }), { minLength: 1, maxLength: 20 });
    fc.assert(
      fc.property(fc.constantFrom(...spellings), fc.nat(1500), steps, (spelling, start, steps) => {
        const days = [0, ...steps].map((step) =>
          new Date(Date.UTC(2023, 0, (start += step))).toISOString().slice(0, 10),
        );
        const text = days.map((day) => `${spelled(spelling, day)}, 21:05 - Ana: hi`).join('\n');
        expect(parsePastedChat(text)?.lines.map(({ day }) => day)).toEqual(days);
      }),
      { seed: 1 },
    );
  });

  it('reads a typed message that starts with a figure', () => {
    expect(said('나:언제 와\n남친:10분 뒤\n나:빨리 와')?.[1]).toEqual(['남친', '10분 뒤']);
  });

  it.each([
    'We met at 7:30 and he left at 8:15.\nAt 9:00 he called.\nAt 9:30 I answered.',
    'Context: we live together.\nProblem: he never cleans.\nEdit: typo\nEdit: thanks all',
    'He said: go away.\nI said: fine.',
    'Rent: 900\nFood: 300\nBills: 120',
    'Rent: 900\nFood: 300',
    'We met on 2027/01/06 21:05\nIt was cold.\nHe left at 2027/01/06 23:10\nI stayed.',
    'Monday — 9:05 PM\nHe was late.\nTuesday — 8:00 PM\nLate again.',
    '2027.01.06 Wednesday\n21:05 I came home\n21:10 he called\n21:15 I hung up',
    '상황: 남친이 늦음\n내 입장: 서운함\n남친 입장: 어쩔 수 없었음',
    '',
  ])('finds no chat in %j', (text) => expect(parsePastedChat(text)).toBeNull());

  it('gives only exact substrings, in order', () => {
    const line = fc.tuple(
      fc.constantFrom(...Object.values(HEADERS), 'Me: ', 'Sam: ', ''),
      fc.string({ unit: 'grapheme' }),
    );
    fc.assert(
      fc.property(fc.array(line), (lines) => {
        let rest = lines.map((parts) => parts.join('')).join('\n');
        for (const { text } of parsePastedChat(rest)?.lines ?? []) {
          expect(rest).toContain(text);
          rest = rest.slice(rest.indexOf(text) + text.length);
        }
      }),
      { seed: 1 },
    );
  });
});
