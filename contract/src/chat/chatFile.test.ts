import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import { EXHIBIT_LIMITS } from '../limits';
import { readChatFile } from './chatFile';

const EXPORT = [
  '민수 님과 카카오톡 대화',
  '저장한 날짜 : 2027-01-07 09:00:00',
  '',
  '--------------- 2027년 1월 6일 수요일 ---------------',
  '[지은] [오후 9:05] 어디야, "금방"이라며',
  '[민수] [오후 9:06] 사진',
  '[민수] [오후 9:07] 가는 중',
  '',
  '남친이 늦을 수도 있지',
].join('\n');
const READ = {
  chat: {
    speakers: ['지은', '민수'],
    lines: [
      { speaker: '지은', day: '2027-01-06', time: '21:05', text: '어디야, "금방"이라며' },
      {
        speaker: '민수',
        day: '2027-01-06',
        time: '21:07',
        text: '가는 중\n\n남친이 늦을 수도 있지',
      },
    ],
  },
};
const TABLE = [
  ['Date', 'User', 'Message'],
  ['2027-01-06 21:05:00', '지은', '어디야, "금방"이라며'],
  ['2027-01-06 21:06:00', '민수', '사진'],
  ['2027-01-06 21:07:00', '민수', '가는 중\n\n남친이 늦을 수도 있지'],
];

const csv = (rows: string[][], delimiter = ',') =>
  rows
    .map((row) => row.map((cell) => `"${cell.replaceAll('"', '""')}"`).join(delimiter))
    .join('\r\n');
const utf16 = (text: string) => Buffer.from(text, 'utf16le');
const textsIn = (bytes: Uint8Array) => {
  const file = readChatFile(bytes);
  return 'chat' in file ? file.chat.lines.map(({ text }) => text) : file.problem;
};

describe('readChatFile', () => {
  it.each(
    Object.entries({
      'UTF-8': strToU8(EXPORT),
      'UTF-8 from Windows': strToU8(`\ufeff${EXPORT.replaceAll('\n', '\r\n')}\r\n`),
      'old line ends and spaces before them': strToU8(EXPORT.replaceAll('\n', ' \r')),
      'decomposed Hangul': strToU8(EXPORT.normalize('NFD')),
      'UTF-16': utf16(`\ufeff${EXPORT}`),
      'big-endian UTF-16': utf16(`\ufeff${EXPORT}`).swap16(),
      'a zip with other files': zipSync({
        '00000012-PHOTO.jpg': new Uint8Array(2000),
        'shopping.txt': strToU8('milk'),
        '__MACOSX/._chat.txt': strToU8('junk'),
        '_chat.txt': strToU8(EXPORT),
      }),
      'a zip in parts': zipSync({
        'Talk-10.txt': strToU8(EXPORT.split('\n').slice(5).join('\n')),
        'Talk-9.txt': strToU8(EXPORT.split('\n').slice(0, 5).join('\n')),
      }),
      CSV: strToU8(csv(TABLE)),
      'CSV with a date as a number': strToU8(
        csv(TABLE).replace('2027-01-06 21:05:00', '46393.878472'),
      ),
      'CSV from a spreadsheet': strToU8(
        `Our chat\n\n${csv(
          [...TABLE, ['', '', '']].map((row) => ['', ...row.toReversed()]),
          ';',
        )}`,
      ),
    }),
  )('reads %s', (_form, bytes) => expect(readChatFile(bytes)).toEqual(READ));

  it('reads the code pages of Korean and Western Windows', () => {
    const chat = (words: string) => Buffer.from(`21:05 - A: hi\n21:06 - B: ${words}`, 'latin1');
    expect(textsIn(chat('\xb9\xcc\xbe\xc8 \xc7\xd8'))).toEqual(['hi', '미안 해']);
    expect(textsIn(chat('you\x92d be at the caf\xe9'))).toEqual(['hi', 'you’d be at the café']);
  });

  it('names what is wrong with a file', () => {
    const zip = zipSync({ '_chat.txt': strToU8(EXPORT) });
    const tooMuch = new Uint8Array(EXHIBIT_LIMITS.fileBytes + 1);
    expect(
      [
        tooMuch,
        zipSync({ '_chat.txt': tooMuch }, { level: 1 }),
        zip.slice(0, -30),
        strToU8(csv(TABLE).slice(0, -5)),
        zipSync({ 'photo.jpg': new Uint8Array(9) }),
        strToU8('Dear diary,\nhe was late again.'),
        new Uint8Array(),
      ].map(textsIn),
    ).toEqual(['tooLarge', 'tooLarge', 'damaged', 'damaged', 'noChat', 'noChat', 'noChat']);
  });

  it('gives a problem for any other bytes', () => {
    const opening = fc.constantFrom([], [0x50, 0x4b, 3, 4], [0xff, 0xfe]);
    fc.assert(
      fc.property(opening, fc.uint8Array({ maxLength: 400, size: 'max' }), (start, rest) => {
        expect(readChatFile(Uint8Array.from([...start, ...rest]))).toHaveProperty('problem');
      }),
      { seed: 1 },
    );
  });
});
