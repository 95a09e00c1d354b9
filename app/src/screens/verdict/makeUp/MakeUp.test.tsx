import { safetyNotice, type Case } from '@couple-verdict/contract';
import { fireEvent, screen } from '@testing-library/react-native';
import { backstage, launchApp, network } from '../../../../testing';
import { CASE_ID, finalCase } from '../../../../testing/sampleCases';

const HURT = 'He stops before I have to hide the marks.';

test('words that tell of abuse bring helplines in place of the steps, until they are erased', async () => {
  const before = finalCase({ role: 'partner' });
  const held: Case = {
    ...before,
    ...{ verdict: null, firstRatio: null, ticks: null, makingUp: null },
    heldWords: HURT,
    safety: safetyNotice('abuse', { region: 'US', ageBand: null }),
  };
  function serve(route: string, data: Case) {
    for (const each of [route, `GET /cases/${CASE_ID}`])
      network.answer(each, { status: 200, data });
  }
  serve(`GET /cases/${CASE_ID}`, before);
  await launchApp({ user: await backstage.guest(), path: `/app/cases/${CASE_ID}` });
  fireEvent.press(await screen.findByText('Write our rule'));
  fireEvent.changeText(screen.getByLabelText('Our rule'), HURT);

  serve(`PUT /cases/${CASE_ID}/rule`, held);
  fireEvent.press(screen.getByText('Propose these words'));
  await screen.findByText('Safety comes first');
  expect(screen.getByText(`“${HURT}”`)).toBeOnTheScreen();
  for (const gone of ['Your way back', 'Reword my statement', 'Erase it and leave'])
    expect(screen.queryByText(gone)).not.toBeOnTheScreen();

  serve(`DELETE /cases/${CASE_ID}/held-words`, before);
  fireEvent.press(screen.getByText('Erase these words'));
  fireEvent.press(await screen.findByText('Write our rule'));
  expect(screen.getByLabelText('Our rule')).toHaveDisplayValue(/book the dinner again/);
});
