import {
  inQuotes,
  type Fact,
  type Language,
  type Ratio,
  type ReconciliationStep,
  type Side,
  type Verdict,
  type VerdictDetail,
  type VerdictDraft,
} from '@couple-verdict/contract';
import { COURT_NAMES, fillNames, namesFor } from './names';
import { placeholderOf, ratioOf, type Ruling } from './ruling';

export type RenderedVerdict = Omit<Verdict, 'id' | 'caseId' | 'version' | 'amended' | 'createdAt'>;

interface Phrases {
  ratio(ratio: Ratio): string;
  status: Record<Fact['status'], string>;
  cites(side: Side, message: number): string;
  who: Record<ReconciliationStep['who'], string>;
  when: Record<ReconciliationStep['when'], string>;
  noSummary: string;
}

const PHRASES: Record<Language, Phrases> = {
  en: {
    ratio: ({ faultA, faultB }) => `Fault is apportioned: {A} ${faultA}%, {B} ${faultB}%.`,
    status: {
      agreed: 'agreed',
      disputed: 'disputed',
      onlyA: 'according to {A}',
      onlyB: 'according to {B}',
    },
    cites: (side, message) => `message ${message} of the chat from ${placeholderOf(side)}`,
    who: { A: '{A}', B: '{B}', both: 'Together' },
    when: { today: 'today', thisWeek: 'this week' },
    noSummary: 'Your partner has described a recent disagreement, and the judge wants your side.',
  },
  ko: {
    ratio: ({ faultA, faultB }) => `과실 비율은 {A} ${faultA}%, {B} ${faultB}%로 정한다.`,
    status: {
      agreed: '다툼 없음',
      disputed: '다툼 있음',
      onlyA: '{A}의 진술',
      onlyB: '{B}의 진술',
    },
    cites: (side, message) => `${placeholderOf(side)}이 낸 대화의 ${message}번 메시지`,
    who: { A: '{A}', B: '{B}', both: '함께' },
    when: { today: '오늘', thisWeek: '이번 주' },
    noSummary: '최근 두 분 사이에 있었던 일이 접수되었어요. 판사가 양쪽 이야기를 듣고 싶어 해요.',
  },
};

/** A message that one side alone put in is marked by where it stands. */
function markOf({ status, sources: [own, other] }: Fact, phrases: Phrases): string {
  if (!own?.message) return phrases.status[status];
  const citation = phrases.cites(own.side, own.message);
  return other ? `${phrases.status[status]}, ${citation}` : citation;
}

function numberedList(items: string[]): string {
  return items.map((item, place) => `${place + 1}. ${item}`).join('\n');
}

/** Names the parties in whichever parts there are. Source quotes stay exactly as they were typed. */
function renderParts(ruling: Ruling, labels: Record<Side, string>): VerdictDetail;
function renderParts(ruling: Partial<Ruling>, labels: Record<Side, string>): VerdictDraft;
function renderParts(ruling: Partial<Ruling>, labels: Record<Side, string>): VerdictDraft {
  const { summary, withheld, withheldMessages, ...parts } = ruling;
  const { language = 'en', headline, facts, splits, orders, steps } = parts;
  const names = namesFor(labels, language);
  const fill = (text: string): string => fillNames(text, names);

  if (orders && splits) parts.orders = [PHRASES[language].ratio(ratioOf({ splits })), ...orders];
  for (const part of ['issues', 'considerations', 'judgment', 'orders', 'questions'] as const) {
    if (parts[part]) parts[part] = parts[part].map(fill);
  }
  if (headline) parts.headline = fill(headline);
  if (facts) parts.facts = facts.map((fact) => ({ ...fact, text: fill(fact.text) }));
  if (steps) parts.steps = steps.map((step) => ({ ...step, action: fill(step.action) }));
  return parts;
}

export function renderDraft(draft: Partial<Ruling>, labels: Record<Side, string>): VerdictDraft {
  const { splits } = draft;
  return { ...renderParts(draft, labels), ...(splits && ratioOf({ splits })) };
}

/** The plain fields are derived from the detail, and hold no source quotes. */
export function renderRuling(ruling: Ruling, labels: Record<Side, string>): RenderedVerdict {
  const detail = renderParts(ruling, labels);
  const phrases = PHRASES[ruling.language];
  const names = namesFor(labels, ruling.language);
  const fill = (text: string): string => fillNames(text, names);
  return {
    ...ratioOf(ruling),
    issues: numberedList(detail.issues),
    facts: numberedList(
      detail.facts.map((fact) => `${fact.text} (${fill(markOf(fact, phrases))})`),
    ),
    considerations: numberedList(detail.considerations),
    judgment: detail.judgment.join('\n\n'),
    order: numberedList(detail.orders),
    reconciliation: detail.steps.map(
      ({ who, when, action, line }) =>
        `${fill(phrases.who[who])}, ${phrases.when[when]}: ${action} ${inQuotes(line)}`,
    ),
    detail,
  };
}

/** For the partner's link. It never uses the owner's labels, which may be unkind. */
export function renderInvitation(ruling: Ruling): { summary: string; questions: string[] } {
  const fill = (text: string): string => fillNames(text, COURT_NAMES[ruling.language]);
  return {
    summary: fill(ruling.summary) || PHRASES[ruling.language].noSummary,
    questions: ruling.questions.map(fill),
  };
}
