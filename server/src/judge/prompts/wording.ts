import type { SafetyKind } from '@couple-verdict/contract';

/** The parties' aliases, in the order that the prompt presents them. */
export type Pair = readonly [string, string];

/** Two readings of the same words, of which exactly one is true. */
export interface Alternatives {
  claim: string;
  otherwise: string;
}

/** A share of fault in words. The writer never sees a number, so it has none to misquote. */
export interface Leaning {
  degree: 'even' | 'somewhat' | 'mostly' | 'wholly';
  /** The party with the greater share. */
  party: string;
}

export interface Findings {
  issues: Leaning[];
  overall: Leaning;
}

/** How each kind of text must start, which holds even a small model to the court's forms. */
export interface Openings {
  issue: string[];
  /** A sentence that has one of the parties as its subject. */
  aboutParty: string[];
  summary: string[];
  order: string[];
  /** Any other sentence. */
  sentence?: string[];
  question?: string[];
  line?: string[];
}

/** Everything that the judge says to a model, in one language. */
export interface Wording {
  role(parties: Pair): string;
  openings(parties: readonly string[]): Openings;
  statementHeading(author: string, partner: string): string;
  triage: string;
  disclosure: Record<SafetyKind, Alternatives>;
  dispute: Alternatives;
  choose(sentences: string[], options: Pair): string;
  record(parties: Pair, bothHeard: boolean): string;
  recordLabels: {
    heading: string;
    issue: string;
    fact: string;
    agreed: string;
    disputed: string;
    onlyFrom(party: string): string;
  };
  /** `narrator` is the only party heard, or null when both were. */
  weigh(order: Pair, narrator: string | null): string;
  write(parties: Pair, findings: Findings, tone: string): string;
  tones: { normal: string; blunt: string };
  replay(parties: Pair, quotes: string[], angle: string): string;
  replayAngles: string[];
}
