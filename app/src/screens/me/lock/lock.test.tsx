import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { authenticateAsync, getEnrolledLevelAsync } from 'expo-local-authentication';
import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { AppState, Platform, type AppStateStatus } from 'react-native';
import { backstage, launchApp, SAMPLE_CASE } from '../../../../testing';
import { asErrand } from '../../../services/locking';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0 },
  getEnrolledLevelAsync: jest.fn(async () => 3),
  authenticateAsync: jest.fn(async () => ({ success: true })),
}));

const listeners = new Set<(state: AppStateStatus) => void>();
const appGoes = (...states: AppStateStatus[]) =>
  states.forEach((state) =>
    act(() => {
      AppState.currentState = state;
      [...listeners].forEach((listener) => listener(state));
    }),
  );
const lockSwitch = () => screen.findByRole('switch', { name: /App lock/ });
const refuseOnce = () =>
  jest.mocked(authenticateAsync).mockResolvedValueOnce({ success: false, error: 'user_cancel' });

beforeEach(() => {
  AppState.currentState = 'active';
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_event, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
});

test("the phone's lock guards opening and return, and spares a short errand", async () => {
  await launchApp({ user: await backstage.member(), path: '/app/me' });
  jest.mocked(getEnrolledLevelAsync).mockResolvedValueOnce(0);
  fireEvent.press(await lockSwitch());
  expect(await screen.findByText(/Set a screen lock/)).toBeOnTheScreen();
  fireEvent.press(await lockSwitch());
  await waitFor(async () => expect(await lockSwitch()).toBeChecked());
  expect(
    Platform.OS === 'ios' ? enableAppSwitcherProtectionAsync : preventScreenCaptureAsync,
  ).toHaveBeenCalled();

  refuseOnce();
  await launchApp({ path: '/app/cases/new' });
  await waitFor(() => expect(authenticateAsync).toHaveBeenCalledTimes(2));
  expect(screen.queryByLabelText('Title')).toBeNull();
  fireEvent.press(screen.getByRole('button', { name: 'Unlock' }));
  fireEvent.changeText(await screen.findByLabelText('Title'), SAMPLE_CASE.title);

  await asErrand(async () => appGoes('background', 'active'));
  expect(screen.getByLabelText('Title')).toBeOnTheScreen();

  await asErrand(async () => appGoes('background'));
  const now = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 4 * 60_000);
  appGoes('active');
  now.mockRestore();
  expect(screen.queryByLabelText('Title')).toBeNull();
  await screen.findByLabelText('Title');

  refuseOnce();
  appGoes('background');
  expect(screen.queryByDisplayValue(SAMPLE_CASE.title)).toBeNull();
  appGoes('active', 'inactive', 'active');
  await waitFor(() => expect(authenticateAsync).toHaveBeenCalledTimes(5));
  fireEvent.press(screen.getByRole('button', { name: 'Unlock' }));
  expect(await screen.findByLabelText('Title')).toHaveDisplayValue(SAMPLE_CASE.title);
});
