import fc from 'fast-check';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { emailVerifySchema } from './accounts';
import { newCaseSchema } from './cases';
import { cleanText, textLength } from './text';

const messyText = fc.string({
  unit: fc.oneof(
    fc.string({ unit: 'binary', maxLength: 1 }),
    fc.constantFrom(
      '\0',
      '\r',
      '\n',
      ' ',
      '\ud83d',
      '\ude00',
      '\u200b',
      '\ufeff',
      'e',
      '\u0301',
      'ᄌ',
      'ᅡ',
    ),
  ),
});

describe('cleanText', () => {
  it('gives storable text that cleaning again leaves alone', () => {
    fc.assert(
      fc.property(messyText, (raw) => {
        const text = cleanText(raw);
        expect(cleanText(text)).toBe(text);
        expect(text).toBe(text.normalize('NFC').trim());
        expect(new TextDecoder().decode(new TextEncoder().encode(text))).toBe(text);
        expect(text).not.toContain('\0');
        expect(text).not.toContain('\r');
      }),
      { seed: 1, numRuns: 1000 },
    );
  });

  it.each([
    ['Hangul as a Mac pastes it', '자해'.normalize('NFD'), '자해'],
    ['Windows line ends', 'one\r\ntwo\rthree', 'one\ntwo\nthree'],
    ['a byte order mark and hard spaces', '\ufeffso\u00a0late\u200b ', 'so late'],
    ['the writer’s own spacing', 'so  late \n\tMe:\tagain', 'so  late \n\tMe:\tagain'],
    ['the mark that dictation leaves', 'He left.\ufffc I stayed.', 'He left. I stayed.'],
    ['lines filled to look empty', 'one\n\u2800\ntwo\n\u3164\nthree', 'one\n \ntwo\n \nthree'],
    ['only invisible characters', '\u3164\u200d \u2800\ufe0f', ''],
    ['a joined emoji', '👩‍❤️‍👨', '👩‍❤️‍👨'],
  ])('handles %s', (_name, raw, clean) => {
    expect(cleanText(raw)).toBe(clean);
  });
});

describe('the case form', () => {
  const story = 'x'.repeat(50);

  it('counts an emoji as one character', () => {
    const title = `${'a'.repeat(59)}😀`;
    expect(textLength(title)).toBe(60);
    expect(newCaseSchema.parse({ title, story }).title).toBe(title);
    expect(newCaseSchema.safeParse({ title: `${title}a`, story }).error?.issues).toMatchObject([
      { path: ['title'], code: 'too_big', maximum: 60 },
    ]);
  });

  it('is private and in normal mode unless asked', () => {
    expect(newCaseSchema.parse({ title: 'Dishes', story })).toMatchObject({
      labelA: 'Me',
      labelB: 'Partner',
      mode: 'normal',
      visibility: 'private',
    });
  });

  it('refuses labels that read the same', () => {
    const { error } = newCaseSchema.safeParse({
      title: 'Dishes',
      story,
      labelA: ' sam  o’neil',
      labelB: "Sam O'Neil",
    });
    expect(error?.issues).toMatchObject([{ path: ['labelB'] }]);
  });
});

it('refuses a flood of combining marks before normalising it, which takes quadratic time', () => {
  const flood = `a${'\u0301\u0316'.repeat(16_000)}`;
  const normalize = vi.spyOn(String.prototype, 'normalize');
  onTestFinished(() => normalize.mockRestore());

  const filing = newCaseSchema.safeParse({ title: flood, story: flood, labelA: flood });
  const signIn = emailVerifySchema.safeParse({ email: flood, code: flood });

  expect(normalize.mock.contexts.filter((text) => String(text).length > 100)).toHaveLength(0);
  expect(filing.error?.issues).toContainEqual(
    expect.objectContaining({ path: ['story'], code: 'too_big' }),
  );
  expect(signIn.success).toBe(false);
});

it('takes a story at its limit that a Mac has decomposed and padded', () => {
  const story = '값'.repeat(3000);
  const pasted = `${story.normalize('NFD')}${'\u200b \n'.repeat(4000)}`;
  expect(newCaseSchema.parse({ title: 'A long one', story: pasted }).story).toBe(story);
});

it('leaves one blank line of a run, however it is filled', () => {
  expect(cleanText('a\n\n\n\nb\r\n \r\n\u2800\n\t\nc\n\nd\ne')).toBe('a\n\nb\n\nc\n\nd\ne');
});
