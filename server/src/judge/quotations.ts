import { singleSpaced, type Side } from '@couple-verdict/contract';
import { pairQuotes } from '../text/pairQuotes';
import { distinct } from '../text/repeats';
import type { CaseFile, Exhibit } from './caseFile';
import { OTHER_SIDE } from './ruling';

/** Words that a statement gives as really said. */
export interface Quotation {
  text: string;
  /** Known for the lines of a pasted chat, and where the words just before it name the speaker. */
  sender: Side | null;
}

const QUOTED =
  /["“]([^"“”\n]+)["”]|[「『]([^」』\n]+)[」』]|(?<![\p{L}\d}])['‘]((?:[^'‘’\n]|(?<=[a-z])['’](?=[a-z]))+)['’](?![a-z])/giu;

const SAID = String.raw`(?: \w+ly| just| then)? (?:said|says|told|texted|wrote|replied|answered|asked|shouted|yelled|snapped)(?: (?:to )?(?:me|him|her)| back)?[,:]?`;
const BY_AUTHOR = new RegExp(
  String.raw`(?:\bI${SAID}|(?<![가-힣])(?:[제내]가|[저나][는도])) .$`,
  'i',
);
const BY_PARTNER = new RegExp(
  String.raw`(?:\b(?:s?he|(?:boy|girl)friend|[bg]f|husband|wife|partner)${SAID}|(?:[남여]자 ?친구|[남여]친|남편|아내|와이프)[이가은는]) .$`,
  'i',
);
/** In 저는 "…"라는 말을 들었어요, the subject only heard the words. */
const HEARD = /^.{0,2}이?[라다]는 /;

function speakerOf(text: string, sentence: string, side: Side): Side | null {
  const at = sentence.indexOf(text);
  if (HEARD.test(sentence.slice(at + text.length))) return null;
  const before = sentence.slice(0, at);
  return BY_AUTHOR.test(before) ? side : BY_PARTNER.test(before) ? OTHER_SIDE[side] : null;
}

export function quotationsIn(text: string): string[] {
  return [...text.matchAll(QUOTED)].map(([, ...groups]) =>
    groups.join('').trim().replace(/,$/, ''),
  );
}

function quotedBy({ quote, voice, side }: Exhibit): Quotation[] {
  if (voice === 'bystander') return [];
  if (voice !== null)
    return [{ text: quote, sender: voice === 'author' ? side : OTHER_SIDE[side] }];
  const sentence = pairQuotes(singleSpaced(quote));
  return quotationsIn(sentence).map((text) => ({ text, sender: speakerOf(text, sentence, side) }));
}

export function quotationsOf({ exhibits }: CaseFile): Quotation[] {
  return distinct(exhibits.flatMap(quotedBy), ({ text, sender }) => text + (sender ?? ''));
}

/** The quotations as a model may see them, each after its speaker where that is known. */
export function shownQuotations({ exhibits, aliases }: CaseFile): string[] {
  return exhibits.flatMap((exhibit) =>
    quotedBy({ ...exhibit, quote: exhibit.shown }).map(({ text, sender }) =>
      sender && !exhibit.voice ? `${aliases[sender]}: ${text}` : text,
    ),
  );
}
