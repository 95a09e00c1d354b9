import type { Case, VerdictDetail } from '@couple-verdict/contract';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';
import { backstage, launchApp, network } from '../../../testing';
import {
  CASE_ID,
  caseWithoutVerdict,
  finalCase,
  judgedCase,
  sampleVerdict,
} from '../../../testing/sampleCases';

async function open(courtCase: Case) {
  network.answer(`GET /cases/${CASE_ID}`, { status: 200, data: courtCase });
  await launchApp({ user: await backstage.member(), path: `/app/cases/${CASE_ID}` });
  await screen.findAllByText(courtCase.title);
}

test('the partner is “Me” on their own side, and gets none of the owner’s words', async () => {
  await open(finalCase({ role: 'partner' }));
  expect(screen.getByLabelText('Share of fault: Submitter 35%, Me 65%')).toBeOnTheScreen();
  expect(screen.getByText(/your share fell by 15 points/)).toBeOnTheScreen();

  fireEvent.press(screen.getByText('Disputed'));
  expect(screen.getByText('The exact words are private.')).toBeOnTheScreen();
  expect(screen.getByText('“I said that morning that it might run long.”')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Your next step/ })).toHaveTextContent(
    /Apologise for the silence/,
  );
  expect(screen.queryByText(/own words$/)).not.toBeOnTheScreen();
  expect(screen.getByLabelText('Own the refused calls')).toBeDisabled();
  expect(screen.getByLabelText('Apologise for the silence')).toBeEnabled();
});

async function openRuling(detail: Partial<VerdictDetail>) {
  await open(judgedCase({ verdict: sampleVerdict({}, detail) }));
  fireEvent.press(screen.getByText('How the ratio was reached'));
}

test('two issues read as each party’s conduct and share, with no all-or-nothing bar', async () => {
  const splits = [
    { faultA: 0, weight: 65 },
    { faultA: 100, weight: 35 },
  ];
  await openRuling({ promptVersion: '2', splits, narratorCorrection: 6 });
  expect(screen.getAllByText(/’s conduct$|of the fault$/).map(({ children }) => children)).toEqual([
    ['Issue 1 · Partner’s conduct'],
    ['65% of the fault'],
    ['Issue 2 · Submitter’s conduct'],
    ['35% of the fault'],
  ]);
  expect(screen.queryByText(/ 100$|share overall/)).not.toBeOnTheScreen();
  expect(screen.getByText(/the ratio moves 6 points of fault to the one who/)).toBeOnTheScreen();
});

test('one issue shows the ratio, and a correction in the teller’s favour is told too', async () => {
  const splits = [{ faultA: 35, weight: 100 }];
  await openRuling({ promptVersion: '2', splits, narratorCorrection: -1 });
  for (const text of ['Issue 1', 'Submitter 35', /moves 1 point of fault away from them/])
    expect(screen.getByText(text)).toBeOnTheScreen();
});

test('a verdict by 1.0.0 keeps its weights, its splits and their sum', async () => {
  await openRuling({ promptVersion: '1', narratorCorrection: 6 });
  for (const text of [
    'Issue 1 · weight 60%',
    'Submitter 15',
    /share overall: 15.×.60% \+ 65.×.40% =.35/,
    /each split moves up to 6 points/,
  ])
    expect(screen.getByText(text)).toBeOnTheScreen();
});

test('an edited line goes to the phone’s share sheet, and is kept', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
  await open(judgedCase());
  fireEvent.press(screen.getAllByText('Edit and send')[0]!);
  fireEvent.changeText(screen.getByLabelText('Your message'), 'Sorry I hung up.');
  fireEvent.press(screen.getByText('Send'));
  await waitFor(() => expect(screen.queryByLabelText('Your message')).not.toBeOnTheScreen());
  expect(share).toHaveBeenCalledWith({ message: 'Sorry I hung up.' });

  fireEvent.press(screen.getAllByText('Edit and send')[0]!);
  expect(screen.getByLabelText('Your message')).toHaveDisplayValue('Sorry I hung up.');
});

test('a tick that the server did not store is taken back', async () => {
  await open(judgedCase());
  network.refuse(`PUT /cases/${CASE_ID}/ticks/1`, 'internal');
  fireEvent.press(screen.getByLabelText('Own the refused calls'));
  await screen.findByText('Something went wrong on our side.');
  await waitFor(() => expect(screen.getByLabelText('Own the refused calls')).not.toBeChecked());
  expect(screen.getByText('0 of 3 done')).toBeOnTheScreen();
});

test('a story in another language leads to editing it, and not to another try', async () => {
  const { can } = judgedCase();
  await open(
    caseWithoutVerdict({ state: 'failed', failure: 'otherLanguage', can: { ...can, retry: true } }),
  );
  expect(screen.getByText(/reads English and Korean only/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Edit and file again' })).toBeOnTheScreen();
  expect(screen.queryByText('Try again')).not.toBeOnTheScreen();
});

test('a running hearing shows its facts while the issues are still unwritten', async () => {
  const { facts } = judgedCase().verdict!.detail;
  const progress = { stage: 'recording' as const, ahead: 0, draft: { facts } };
  await open(caseWithoutVerdict({ state: 'judging', progress }));
  expect(screen.getByText(facts[0]!.text)).toBeOnTheScreen();
  expect(screen.getAllByLabelText('Not written yet')).toHaveLength(4);
});

test('a case that waits for the model shows how much of it has downloaded', async () => {
  const { data: health } = await backstage.api().get('/health');
  const model = { ...health.model, state: 'loading', progress: 0.427 };
  network.answer('GET /health', { status: 200, data: { ...health, model } });
  await open(
    caseWithoutVerdict({
      state: 'judging',
      progress: { stage: 'loadingModel', ahead: 0, draft: {} },
    }),
  );
  expect(await screen.findByText('Downloading the AI model: 42%')).toBeOnTheScreen();
  expect(screen.getAllByLabelText('Not written yet')).toHaveLength(5);
});
