import * as z from 'zod';
import type { LengthLimit } from './limits';

const LINE_END = /\r\n?|[\v\f\u0085\u2028\u2029]/g;
// With the u flag a surrogate range matches only halves that have lost their pair.
const UNSTORABLE = /[\u0000-\u0008\u000e-\u001f\u007f-\u009f\ud800-\udfff\ufffe\uffff]/gu;
// Left by a paste or by dictation, and never seen. Joiners stay, since emoji are built with them.
const PASTE_RESIDUE = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff\ufffc]/g;
// Social apps drop empty lines, so people fill them with a Braille blank or a Hangul filler.
const UNUSUAL_SPACE = /[^\S\t\n]|[\u2800\u3164]/g;
const BLANK_LINES = /\n(?:[ \t]*\n){2,}/g;
const VISIBLE = /[^\s\p{Default_Ignorable_Code_Point}]/u;

/** NFC never joins more code points than this into one. */
const MOST_COMPOSED = 4;

function tidy(raw: string): string {
  return raw
    .replace(LINE_END, '\n')
    .replace(UNSTORABLE, '')
    .replace(PASTE_RESIDUE, '')
    .replace(UNUSUAL_SPACE, ' ')
    .replace(BLANK_LINES, '\n\n')
    .trim();
}

/** The one form in which text from users and from the model is counted, stored and shown. */
export function cleanText(raw: string): string {
  const text = tidy(raw).normalize('NFC');
  return VISIBLE.test(text) ? text : '';
}

/** Stops at a text that no cleaning could bring within `max`: normalising it can take quadratic time. */
export function cleanableText(max: number): z.ZodString {
  return z.string().check(({ value: input, issues }) => {
    if (Array.from(tidy(input)).length > MOST_COMPOSED * max)
      issues.push({ origin: 'string', inclusive: true, input, code: 'too_big', maximum: max });
  });
}

export function textLength(raw: string): number {
  return Array.from(cleanText(raw)).length;
}

/** A string that is cleaned, then held to a limit. Its issues are zod's own, so each side words them. */
export function limitedText({ min, max }: LengthLimit): z.ZodString {
  return cleanableText(max)
    .overwrite(cleanText)
    .check(({ value: input, issues }) => {
      const length = textLength(input);
      const issue = { origin: 'string', inclusive: true, continue: true, input } as const;
      if (length < min) issues.push({ ...issue, code: 'too_small', minimum: min });
      if (length > max) issues.push({ ...issue, code: 'too_big', maximum: max });
    })
    .meta({ minLength: min, maxLength: max });
}
