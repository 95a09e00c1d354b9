import { DEFAULT_LABELS, type ReplayMessage } from '@couple-verdict/contract';
import { COURT_NAMES, fillNames } from '../src/judge/names';
import { renderInvitation, renderRuling } from '../src/judge/render';
import type { Ruling } from '../src/judge/ruling';

export function paperOf(ruling: Ruling): string {
  const verdict = renderRuling(ruling, DEFAULT_LABELS);
  const { summary, questions } = renderInvitation(ruling);
  const splits = ruling.splits.map(
    ({ faultA, weight }) => `${faultA}:${100 - faultA} (weight ${weight}%)`,
  );
  return [
    `${verdict.faultA}:${verdict.faultB}  ${verdict.detail.headline}`,
    `I. Issues\n${verdict.issues}`,
    `II. Facts\n${verdict.facts}`,
    `III. Considerations: ${splits.join(', ')}\n${verdict.considerations}`,
    `IV. Judgment\n${verdict.judgment}`,
    `V. Order\n${verdict.order}`,
    `Making up\n${verdict.reconciliation.join('\n')}`,
    `For the partner\n${[summary, ...questions].join('\n')}`,
  ].join('\n\n');
}

export function chatOf(messages: ReplayMessage[], { language }: Ruling): string {
  const names = COURT_NAMES[language];
  const scene = (caption: string | null): string | null =>
    caption && `(${fillNames(caption, names)})`;
  return messages
    .flatMap(({ caption, time, sender, text, quoted, instead, epilogue }) => [
      scene(caption),
      `${time} ${names[sender]}: ${text}${quoted ? ' [quoted]' : ''}`,
      instead && `      Instead: ${instead}`,
      scene(epilogue),
    ])
    .filter(Boolean)
    .join('\n');
}
