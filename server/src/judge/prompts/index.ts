import type { Fact, Language } from '@couple-verdict/contract';
import type { ChatMessage } from '../../model/languageModel';
import { toAliases, type CaseFile, type Exhibit } from '../caseFile';
import { OTHER_SIDE, type Ruling } from '../ruling';
import { en } from './en';
import { ko } from './ko';
import type { Openings, Pair, Wording } from './wording';

export const WORDING: Record<Language, Wording> = { en, ko };

export type IssuesAndFacts = Pick<Ruling, 'issues' | 'facts'>;

export function aliasesOf(file: CaseFile, [first, second] = file.order): Pair {
  return [file.aliases[first], file.aliases[second]];
}

export function openingsFor(
  file: CaseFile,
  parties: readonly string[] = aliasesOf(file),
): Openings {
  return WORDING[file.language].openings(parties);
}

export function numbered({ number, shown }: Exhibit): string {
  return `[${number}] ${shown}`;
}

function statementsOf({ language, heard, aliases, exhibits }: CaseFile): string[] {
  return heard.map((side) =>
    [
      WORDING[language].statementHeading(aliases[side], aliases[OTHER_SIDE[side]]),
      '<statement>',
      ...exhibits.filter((exhibit) => exhibit.side === side).map(numbered),
      '</statement>',
    ].join('\n'),
  );
}

export function recordText(file: CaseFile, { issues, facts }: IssuesAndFacts): string {
  const labels = WORDING[file.language].recordLabels;
  const statuses: Record<Fact['status'], string> = {
    agreed: labels.agreed,
    disputed: labels.disputed,
    onlyA: labels.onlyFrom(file.aliases.A),
    onlyB: labels.onlyFrom(file.aliases.B),
  };
  const lines = [
    labels.heading,
    ...issues.map((issue, place) => `${labels.issue} ${place + 1}: ${issue}`),
    ...facts.map(
      ({ status, text }, place) => `${labels.fact} ${place + 1} (${statuses[status]}): ${text}`,
    ),
  ];
  return toAliases(lines.join('\n'), file);
}

/** Every step opens with the same role and statements, so an engine reads them only once. */
export function promptFor(file: CaseFile, ...rest: string[]): ChatMessage[] {
  return [
    { role: 'system', content: WORDING[file.language].role(aliasesOf(file)) },
    { role: 'user', content: [...statementsOf(file), ...rest].join('\n\n') },
  ];
}
