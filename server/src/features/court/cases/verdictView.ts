import {
  DEFAULT_LABELS,
  plainDisclosure,
  type Fact,
  type Side,
  type Verdict,
} from '@couple-verdict/contract';
import { renderRuling } from '../../../judge/render';
import { maskContacts, maskExcerpt } from '../../../text/maskContacts';
import { latestVerdict } from './caseFile';
import { numberingOf, readableMessages, seesChatOf } from './exhibitSight';
import { mapTexts } from './mapTexts';
import { sealMessages } from './sealMessages';
import { isAnswerForJurors, type Sight, type Standing } from './standing';
import type { VerdictRow } from './tables';

type Source = Fact['sources'][number];

export function through<Value>(sight: Exclude<Sight, 'none'>, value: Value): Value;
export function through<Value>(sight: Sight, value: Value): Value | null;
export function through<Value>(sight: Sight, value: Value): Value | null {
  if (sight === 'none') return null;
  return sight === 'masked' ? mapTexts(value, maskContacts) : value;
}

/** How a reader sees a verdict of this version, or a replay made from it. */
export function sightOfVersion({ file, sees, isProtected }: Standing, version: number): Sight {
  // No share of fault is shown to someone who says that they were hurt.
  if (isProtected) return 'none';
  // Version 1 is set aside while an amendment is heard.
  if (file.state === 'judging') return 'none';
  return version === 1 ? sees.ownerSide : sees.answer;
}

/** The newest verdict, unless it rests on an answer that this reader may not see. */
export function verdictFor({ file, sees }: Standing): VerdictRow | null {
  return sees.answer === 'none' ? file.first : latestVerdict(file);
}

export function viewLabels({ file, role, sees }: Standing): Record<Side, string> {
  const labels = { A: file.labelA, B: file.labelB };
  return role !== 'owner' && file.wordingSafetyKind && plainDisclosure(labels)
    ? DEFAULT_LABELS
    : through(sees.common, labels);
}

function viewQuote({ file, sees }: Standing, sight: Sight, { side, quote }: Source): string | null {
  const [seen, statement] = side === 'A' ? [sees.ownerSide, file.story] : [sight, file.answer];
  if (quote === null || seen === 'none') return null;
  return seen === 'masked' ? maskExcerpt(statement?.text ?? '', quote) : quote;
}

function viewSource(standing: Standing, sight: Sight, source: Source): Source {
  const { side, quote, message } = source;
  if (!message) return { side, quote: viewQuote(standing, sight, source) };
  const isReadable = readableMessages(standing, side).includes(message);
  return {
    side,
    quote: isReadable ? through(standing.sees.common, quote) : null,
    message: numberingOf(standing.file, side)(message) ?? undefined,
  };
}

export function viewVerdict(standing: Standing, stored: VerdictRow | null): Verdict | null {
  const sight = stored ? sightOfVersion(standing, stored.version) : 'none';
  if (!stored || sight === 'none') return null;
  const shown = seesChatOf(standing, stored.version) ? stored.ruling : sealMessages(stored.ruling);
  const ruling = through(sight, shown);
  const facts = shown.facts.map((fact) => ({
    ...through(sight, fact),
    sources: fact.sources.map((source) => viewSource(standing, sight, source)),
  }));
  const { id, caseId, version, createdAt } = stored;
  return {
    id,
    caseId,
    version,
    amended: version === 1 && standing.file.amendment?.state === 'added',
    createdAt: createdAt.toISOString(),
    ...renderRuling({ ...ruling, facts }, viewLabels(standing)),
  };
}

/** Once jurors may read version 2, only the owner rereads version 1. */
export function viewVersion(standing: Standing, version: 1 | 2): Verdict | null {
  const { first, second } = standing.file;
  if (version === 2) return viewVerdict(standing, second);
  return standing.role === 'owner' || !isAnswerForJurors(standing.file)
    ? viewVerdict(standing, first)
    : null;
}
