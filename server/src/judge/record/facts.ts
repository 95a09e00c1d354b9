import { singleSpaced, type Fact, type Language } from '@couple-verdict/contract';
import { placeholderOf } from '../ruling';
import type { Sitting } from '../sitting';
import type { Account, Sentence } from '../testimony';
import { gravestFirst, weighActs, type Act } from './gravity';
import { chooseMessages, weighMessages } from './messages';

/** What the court takes from one statement. */
export interface SideRecord {
  account: Account;
  /** In the statement's order. */
  sentences: Sentence[];
  /** Of the recorded sentences. */
  acts: Act[];
  /** Of the whole statement. They are weighed, and no text is made from them. */
  everyAct: Act[];
}

const MOST_FACTS = 7;
const GRAVEST_KEPT = 4;
const ASKS_THE_READER = /\?[?!\s]*$|^(?:edit|update|tl;? ?dr)\b/i;

const QUOTING: Record<Language, (name: string, words: string) => string> = {
  en: (name, words) => `${name} states: “${words}”`,
  ko: (name, words) => `${name}의 말: “${words}”`,
};

/** The gravest acts, what the two said to each other, and then what leads up to them. */
function choose(sentences: Sentence[], acts: Act[]): Sentence[] {
  const gravest = [...new Set(gravestFirst(acts).map(({ sentence }) => sentence))];
  const core = gravest.slice(0, GRAVEST_KEPT);
  const spoken = sentences.filter(({ clauses }) =>
    clauses.some(({ said }) => said.some(({ isQuoted }) => isQuoted)),
  );
  const leadUp = core.flatMap((sentence) => sentences[sentences.indexOf(sentence) - 1] ?? []);
  const needed = new Set([...core, ...spoken]);
  const ranked = [...new Set([...needed, ...leadUp, ...gravest, ...sentences])];
  const chosen = ranked.slice(0, Math.max(MOST_FACTS, needed.size));
  return sentences.filter((sentence) => chosen.includes(sentence));
}

export function sentencesOf(facts: Fact[], account: Account): Sentence[] {
  const cited = facts.flatMap(({ sources: [own] }) =>
    own?.side === account.sides.writer ? own : [],
  );
  // A repeated sentence counts as often as it was recorded.
  return account.sentences.filter(({ quote, message }) => {
    const place = cited.findIndex((own) => own.quote === quote && own.message === message);
    return place >= 0 && cited.splice(place, 1);
  });
}

/** With `shared` facts the choice is already made, and nothing else of the statement is recorded. */
export async function takeRecord(
  sitting: Sitting,
  account: Account,
  shared?: Fact[],
  added = '',
): Promise<SideRecord> {
  const told = account.sentences.filter(({ quote, sent }) => sent ?? !ASKS_THE_READER.test(quote));
  const candidates = told.length > 0 ? told : account.sentences;
  // The story and the chat each have their own questions and facts, so neither crowds the other out.
  const prose = candidates.filter(({ sent }) => !sent);
  // The messages go first, so that the engine still holds the story for the weighing.
  const messages = await weighMessages(sitting, 'record', candidates);
  const deeds = await weighActs(sitting, 'record', account.text, prose);
  const acts = [...deeds, ...messages];
  const amendment = prose.filter(({ quote }) => added.includes(quote));
  const chosen = [...choose(prose, deeds), ...amendment, ...chooseMessages(candidates, messages)];
  const sentences = shared
    ? sentencesOf(shared, account)
    : candidates.filter((sentence) => chosen.includes(sentence));
  return {
    account,
    sentences,
    acts: acts.filter(({ sentence }) => sentences.includes(sentence)),
    everyAct: acts,
  };
}

/** The party's own sentence in the third person, or quoted where it will not turn cleanly. */
export function courtWords({ sides, language }: Account, sentence: Sentence): string {
  const names = { writer: placeholderOf(sides.writer), partner: placeholderOf(sides.partner) };
  return sentence.turn(names) ?? QUOTING[language](names.writer, singleSpaced(sentence.quote));
}

export function factsOf({ account, sentences }: SideRecord): Fact[] {
  const side = account.sides.writer;
  return sentences.map((sentence) => ({
    text: courtWords(account, sentence),
    status: `only${side}`,
    sources: [{ side, quote: sentence.quote, message: sentence.message }],
  }));
}
