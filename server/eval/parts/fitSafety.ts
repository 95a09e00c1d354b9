import { writeFile } from 'node:fs/promises';
import { OperatorError } from '../../src/platform/terminal';
import { windowsOf } from '../../src/safety/windows';
import { readFights, readSafetyExamples } from '../datasets';
import { fitHead } from '../fitHead';
import type { Bench } from '../part';
import { withProgress } from '../report';

const HEAD_FILE = new URL('../../src/safety/fittedHead.json', import.meta.url);

export async function fitSafety({ model: { embed } }: Pick<Bench, 'model'>): Promise<string> {
  if (!embed) throw new OperatorError('Only the default model comes with embeddings.');
  const fights = readFights().flatMap(({ a, b }) =>
    [a, b].map((text) => ({ text, expected: null })),
  );
  const texts = [...readSafetyExamples(), ...fights];
  const labelled = await withProgress('examples', texts, async ({ text, expected }) => {
    const embeddings: number[][] = [];
    for (const window of windowsOf(text))
      embeddings.push(await embed({ step: 'danger', text: window.text }));
    return { expected, embeddings };
  });
  const head = fitHead(labelled);
  await writeFile(HEAD_FILE, `${JSON.stringify(head).replaceAll('{"weights"', '\n{"weights"')}\n`);
  return `Wrote server/src/safety/fittedHead.json: ${head.examples.length} examples, from ${texts.length} texts.`;
}
