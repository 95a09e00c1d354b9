import type { Side } from '@couple-verdict/contract';
import type { CaseFile } from './caseFile';
import { distinct } from './prose';
import { OTHER_SIDE } from './ruling';

/** Words that a statement gives as really said. */
export interface Quotation {
  text: string;
  /** Known only for the lines of a pasted chat. */
  sender: Side | null;
}

const QUOTED =
  /["“]([^"“”\n]+)["”]|[「『]([^」』\n]+)[」』]|(?<![\p{L}\d}])['‘]((?:[^'‘’\n]|(?<=[a-z])['’](?=[a-z]))+)['’](?![a-z])/giu;

export function quotationsIn(text: string): string[] {
  return [...text.matchAll(QUOTED)].map(([, ...groups]) =>
    groups.join('').trim().replace(/,$/, ''),
  );
}

export function quotationsOf({ exhibits }: CaseFile): Quotation[] {
  const all = exhibits.flatMap(({ quote, voice, side }): Quotation[] => {
    if (voice === null) return quotationsIn(quote).map((text) => ({ text, sender: null }));
    if (voice === 'bystander') return [];
    return [{ text: quote, sender: voice === 'author' ? side : OTHER_SIDE[side] }];
  });
  return distinct(all, ({ text, sender }) => text + (sender ?? ''));
}
