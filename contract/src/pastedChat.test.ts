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
  'WhatsApp on Android': '1/6/27, 9:05 p.m. - NAME: ',
  'WhatsApp on Android, on a 24-hour clock': '06/01/2027, 21:05 - NAME: ',
  'WhatsApp, copied on a phone': '[06/01, 21:05] NAME: ',
  'WhatsApp on the web': '[9:05 pm, 06/01/2027] NAME: ',
  'a typed chat with times': 'NAME (21:05): ',
};

const said = (text: string) =>
  parsePastedChat(text)?.lines.map(({ speaker, text }) => [speaker, text]);

describe('parsePastedChat', () => {
  it.each(Object.entries(HEADERS))('reads %s', (_source, header) => {
    const text = `${header.replace('NAME', '자기 ❤️')}we said 7:30, remember: dinner\r\n${header.replace('NAME', 'Sam Lee')}미안`;
    expect(parsePastedChat(text)).toMatchObject({
      speakers: ['자기 ❤️', 'Sam Lee'],
      lines: [
        { speaker: '자기 ❤️', time: '21:05', text: 'we said 7:30, remember: dinner' },
        { speaker: 'Sam Lee', time: '21:05', text: '미안' },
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

  it.each(['NAME: ', '- NAME: ', '> NAME: ', '**NAME:** ', '**NAME**: ', 'NAME：'])(
    'reads a chat typed as %j, whatever the case of its names',
    (header) => {
      const lines = ['Me', 'Sam', 'me', 'SAM'].map((name) => `${header.replace('NAME', name)}no`);
      expect(said(lines.join('\n'))).toEqual(
        ['Me', 'Sam', 'Me', 'Sam'].map((name) => [name, 'no']),
      );
    },
  );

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

  it('reads a typed message that starts with a figure', () => {
    expect(said('나:언제 와\n남친:10분 뒤\n나:빨리 와')?.[1]).toEqual(['남친', '10분 뒤']);
  });

  it.each([
    'We met at 7:30 and he left at 8:15.\nAt 9:00 he called.\nAt 9:30 I answered.',
    'Context: we live together.\nProblem: he never cleans.\nEdit: typo\nEdit: thanks all',
    'He said: go away.\nI said: fine.',
    'Rent: 900\nFood: 300\nBills: 120',
    'Rent: 900\nFood: 300',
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
