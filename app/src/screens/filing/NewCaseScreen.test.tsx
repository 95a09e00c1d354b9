import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { backstage, deviceReports, launchApp, network, SAMPLE_CASE } from '../../../testing';

const path = '/app/cases/new';

async function fill(story = SAMPLE_CASE.story) {
  fireEvent.changeText(await screen.findByLabelText('Title'), SAMPLE_CASE.title);
  fireEvent.changeText(screen.getByLabelText('Story'), story);
}

const askJudge = () => fireEvent.press(screen.getByText('Ask the judge'));

test('a draft refused offline outlives a restart, and a double tap then files it once', async () => {
  await launchApp({ user: await backstage.member(), path });
  await fill();
  network.cut();
  deviceReports('offline');
  askJudge();
  await screen.findByText('You’re offline. Nothing was sent.');

  network.restore();
  deviceReports('online');
  await launchApp({ path });
  expect(await screen.findByLabelText('Story')).toHaveDisplayValue(SAMPLE_CASE.story);
  expect(network.sentTo('POST /cases')).toHaveLength(0);

  askJudge();
  askJudge();
  await screen.findByText('The AI judge');
  expect(network.sentTo('POST /cases')).toHaveLength(1);
});

test('a guest who discloses violence can call a helpline without signing in', async () => {
  const story = `${SAMPLE_CASE.story} At home he hit me and threatened to kill me.`;
  const dial = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await launchApp({ user: await backstage.guest(), path });
  await fill(story);
  askJudge();

  await screen.findByText('Safety comes first');
  fireEvent.press(screen.getAllByLabelText(/^Call /)[0]!);
  expect(dial).toHaveBeenCalledWith(expect.stringMatching(/^tel:\d+$/));
  expect(screen.getByText(/^Nothing was filed/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Story')).toHaveDisplayValue(story);
});
