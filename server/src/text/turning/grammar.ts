/** The two people of a statement, from where its writer stands. */
export type Role = 'writer' | 'partner';

/** How a person is spoken of: as the speaker, as the listener, or by a name. */
export type Person = 'I' | 'you' | { name: string };
export type Voice = Record<Role, Person>;

/** The stretch of a sentence in which one person does or says something. */
export interface Clause {
  typed: string;
  /** Null when the grammar does not show who. */
  doer: Role | 'other' | null;
  /** It tells what happened, and not how things are. */
  isPast: boolean;
  /** Words the deed with no subject, such as "eating your lunch". Null when there is no deed. */
  deed: ((voice: Voice) => string) | null;
  /** What the doer said to the other of the two: as quoted, or turned back from reported speech. */
  said: { words: string; isQuoted: boolean }[];
}

export interface ParsedSentence {
  clauses: Clause[];
  /** The sentence as the court would put it, or null when it will not turn cleanly. */
  turn(names: Record<Role, string>): string | null;
  /** The sentence as its writer would text it to their partner, where it turns as cleanly. */
  text(): string | null;
}

/** Takes a statement's sentences in order, since a pronoun leans on those before it. */
export type Grammar = (sentences: string[]) => ParsedSentence[];

export const OTHER_ROLE: Record<Role, Role> = { writer: 'partner', partner: 'writer' };

export function voiceOf(doer: Role, asDoer: Person, asOther: Person): Voice {
  return doer === 'writer'
    ? { writer: asDoer, partner: asOther }
    : { writer: asOther, partner: asDoer };
}
