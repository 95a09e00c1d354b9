import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import {
  limitedText,
  newExhibitSchema,
  TEXT_LIMITS,
  type NewExhibit,
} from '@couple-verdict/contract';
import * as z from 'zod';
import { writeReplay } from '../src/judge/replay/replay';
import { OperatorError, runCommand } from '../src/platform/terminal';
import { statementsOf } from './judges';
import { meter } from './meter';
import { chatOf, paperOf } from './printout';
import { withRealModel } from './realModel';
import { AIRPORT } from './samples';
import { timeHearing } from './timedHearing';

const USAGE =
  'Usage: npm run hear -- [story.txt [partner.txt]] [--exhibit chat.json] [--partner-exhibit chat.json] [--blunt] [--replay]';

function readStatement(path: string): string {
  const { data } = limitedText(TEXT_LIMITS.statement).safeParse(readFileSync(path, 'utf8'));
  if (data) return data;
  const { min, max } = TEXT_LIMITS.statement;
  throw new OperatorError(`${path} must hold ${min} to ${max} characters.`);
}

/** The file holds the API's `exhibit`. */
function readExhibit(path: string | undefined): NewExhibit | undefined {
  if (!path) return undefined;
  const { data, error } = newExhibitSchema.safeParse(JSON.parse(readFileSync(path, 'utf8')));
  if (error) throw new OperatorError(`${path} holds no exhibit.\n${z.prettifyError(error)}`);
  return data;
}

async function hear(): Promise<void> {
  const flag = { type: 'boolean' } as const;
  const file = { type: 'string' } as const;
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { exhibit: file, 'partner-exhibit': file, blunt: flag, replay: flag, help: flag },
  });
  if (values.help) return console.log(USAGE);
  if (positionals.length > 2) throw new OperatorError(USAGE);
  const [a = AIRPORT.wronged, b] = positionals.map(readStatement);
  if (positionals.length === 0) console.log(`The sample story: ${a}\n`);
  const statements = statementsOf({ a, b });
  statements.A.exhibit = readExhibit(values.exhibit);
  if (statements.B) statements.B.exhibit = readExhibit(values['partner-exhibit']);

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
      console.log(`Replay\n${chatOf(messages, ruling)}\n`);
    }
    console.log(table(1));
    console.log(`\nFirst part in ${firstPart.toFixed(1)} s, the whole in ${whole.toFixed(1)} s.`);
  });
}

await runCommand(hear);
