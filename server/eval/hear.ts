import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import {
  DEFAULT_LABELS,
  limitedText,
  TEXT_LIMITS,
  type ReplayMessage,
} from '@couple-verdict/contract';
import { renderInvitation, renderRuling } from '../src/judge/render';
import { writeReplay } from '../src/judge/replay';
import type { Ruling } from '../src/judge/ruling';
import { OperatorError, runCommand } from '../src/platform/terminal';
import { statementsOf } from './judges';
import { meter } from './meter';
import { withRealModel } from './realModel';
import { timeHearing } from './timedHearing';

const USAGE = 'Usage: npm run hear -- [story.txt [partner.txt]] [--blunt] [--replay]';
const SAMPLE_STORY = `My boyfriend promised to pick me up from the airport at 9pm on Sunday. I waited for fifty minutes and called him three times. He had fallen asleep after helping his brother move house. When he finally rang he said "just get a taxi, it's not a big deal". I told him that I can never count on him, and I stayed at a friend's that night without saying where I was.`;

function readStatement(path: string): string {
  const { data } = limitedText(TEXT_LIMITS.statement).safeParse(readFileSync(path, 'utf8'));
  if (data) return data;
  const { min, max } = TEXT_LIMITS.statement;
  throw new OperatorError(`${path} must hold ${min} to ${max} characters.`);
}

function paperOf(ruling: Ruling): string {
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

function chatLine({ time, sender, text, quoted, instead }: ReplayMessage): string {
  return `${time} ${sender}: ${text}${quoted ? ' [quoted]' : ''}${instead ? `\n      Instead: ${instead}` : ''}`;
}

async function hear(): Promise<void> {
  const flag = { type: 'boolean' } as const;
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { blunt: flag, replay: flag, help: flag },
  });
  if (values.help) return console.log(USAGE);
  if (positionals.length > 2) throw new OperatorError(USAGE);
  const [a = SAMPLE_STORY, b] = positionals.map(readStatement);
  if (positionals.length === 0) console.log(`The sample story: ${a}\n`);
  const statements = statementsOf({ a, b });

  await withRealModel(async (realModel) => {
    const { model, table } = meter(realModel);
    const { ruling, firstPart, whole } = await timeHearing(model, {
      statements,
      mode: values.blunt ? 'blunt' : 'normal',
      onDisclosure: async (side, kind) => console.log(`Safety notice for ${side}: ${kind}`),
    });
    if (!ruling) return console.log('The notice stands instead of a verdict.');
    console.log(`\n${paperOf(ruling)}\n`);
    if (values.replay) {
      const messages = await writeReplay(model, { statements, ruling, attempt: 0 });
      console.log(`Replay\n${messages.map(chatLine).join('\n')}\n`);
    }
    console.log(table(1));
    console.log(`\nFirst part in ${firstPart.toFixed(1)} s, the whole in ${whole.toFixed(1)} s.`);
  });
}

await runCommand(hear);
