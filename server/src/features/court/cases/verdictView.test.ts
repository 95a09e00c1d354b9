import type { Case } from '@couple-verdict/contract';
import { sql } from 'drizzle-orm';
import { expect, it, onTestFinished } from 'vitest';
import { judgedCase, STORY } from '../../../testing/caseSteps';
import { startTestServer } from '../../../testing/testServer';
import { verdicts } from './tables';

it('masks a stored quote that holds half a phone number, for all but its author', async () => {
  const server = await startTestServer();
  onTestFinished(server.close);
  const owner = await server.member();
  const story = `${STORY} His number is 010-1234-\n5678 and he never picks up.`;
  const { id } = await judgedCase(owner, { story, visibility: 'public' });
  const halves = ['His number is 010-1234-', '5678 and he never picks up.'];
  const sources = JSON.stringify(halves.map((quote) => ({ side: 'A', quote })));
  await server.services.db
    .update(verdicts)
    .set({ ruling: sql`jsonb_set(ruling, '{facts,0,sources}', ${sources}::text::jsonb)` });

  const quotesFor = async (reader: typeof owner) =>
    (await reader.get<Case>(`/cases/${id}`)).body.verdict!.detail.facts[0]!.sources.map(
      ({ quote }) => quote,
    );

  expect(await quotesFor(owner)).toEqual(halves);
  expect(await quotesFor(await server.guest())).toEqual([
    'His number is •••',
    '••• and he never picks up.',
  ]);
});
