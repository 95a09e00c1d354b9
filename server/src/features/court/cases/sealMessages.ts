import type { Language } from '@couple-verdict/contract';
import type { Ruling } from '../../../judge/ruling';
import { excerptOf } from '../../../text/excerpt';
import { QUOTATION } from '../../../text/quotations';
import { lettersOf } from '../../../text/repeats';
import { mapTexts } from './mapTexts';

const SEALS: Record<Language, string> = { en: '“[private message]”', ko: '“[비공개 메시지]”' };

/** The ruling for a reader who may not see its exhibits: a seal stands wherever one is quoted. */
export function sealMessages(ruling: Ruling): Ruling {
  const sources = ruling.facts.flatMap((fact) => fact.sources);
  const cited = sources.flatMap(({ message, quote }) => (message && quote) || []);
  if (cited.length === 0) return ruling;

  const seal = SEALS[ruling.language];
  // The longest goes first, since a message can quote another.
  const quotations = cited
    .map((message) => `“${excerptOf(message)}”`)
    .sort((one, other) => other.length - one.length);
  const told = sources.flatMap(({ message, quote }) => (!message && quote) || []);
  const standsIn = (texts: string[], quotation: string): boolean =>
    lettersOf(texts.join()).includes(lettersOf(quotation));
  const sealed = (text: string): string =>
    quotations
      .reduce((rest, quotation) => rest.replaceAll(quotation, seal), text)
      // The model's lines may quote a part of a message.
      .replace(QUOTATION, (part) => (standsIn(cited, part) && !standsIn(told, part) ? seal : part));

  const { facts, ...prose } = ruling;
  return {
    ...mapTexts(prose, sealed),
    facts: facts.map((fact) =>
      fact.sources[0]?.message ? { ...fact, text: sealed(fact.text) } : fact,
    ),
  };
}
