import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { backstage, launchApp } from '../../testing';

const PHONE = { x: 0, y: 0, width: 390, height: 844 };
const KEYBOARD_HEIGHT = 336;

async function openKeyboard() {
  fireEvent(screen.getByTestId('app-frame'), 'layout', {
    persist: jest.fn(),
    nativeEvent: { layout: PHONE },
  });
  const endCoordinates = {
    screenX: 0,
    screenY: PHONE.height - KEYBOARD_HEIGHT,
    width: PHONE.width,
    height: KEYBOARD_HEIGHT,
  };
  await act(async () =>
    DeviceEventEmitter.emit(Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow', {
      endCoordinates,
    }),
  );
}

test('the frame that holds a field and its button ends where the keyboard begins', async () => {
  await launchApp({ path: '/app/sign-in' });
  await screen.findByLabelText('E-mail');
  await openKeyboard();
  const frame = screen.getByTestId('app-frame');
  await waitFor(() => expect(frame).toHaveStyle({ paddingBottom: KEYBOARD_HEIGHT }));
  expect(within(frame).getByRole('button', { name: 'Send code' })).toBeOnTheScreen();
});

test('the six tabs make way for the keyboard', async () => {
  await launchApp({ user: await backstage.guest(), path: '/app/me' });
  expect(await screen.findAllByRole('tab')).toHaveLength(6);
  await openKeyboard();
  expect(screen.queryAllByRole('tab')).toHaveLength(0);
});
