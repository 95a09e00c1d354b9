import { fireEvent, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { backstage, launchApp, SAMPLE_CASE } from '../../../testing';
import { QUARREL } from '../../../../e2e/support/chats';

const mockCopy = {
  bytes: async () => Uint8Array.from(QUARREL.join('\n'), (letter) => letter.charCodeAt(0)),
  delete: jest.fn(),
};
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: jest.fn(() => mockCopy) }));

// Hermes has no Buffer. With Node's, the decoder would take Expo's TextDecoder for Node's too.
beforeAll(async () => {
  const nodeBuffer: unknown = Reflect.get(globalThis, 'Buffer');
  Reflect.set(globalThis, 'Buffer', undefined);
  await import('@couple-verdict/contract/chatFile');
  Reflect.set(globalThis, 'Buffer', nodeBuffer);
});

const press = async (name: string | RegExp) =>
  fireEvent.press(await screen.findByRole('button', { name }));

test('on a phone an export is read, its copy deleted, and the stretch outlives a restart', async () => {
  const asset = { uri: 'file:///cache/chat.txt', name: 'chat.txt', size: 300, lastModified: 0 };
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });
  await launchApp({ user: await backstage.member(), path: '/app/cases/new' });
  fireEvent.changeText(await screen.findByLabelText('Story'), SAMPLE_CASE.story);
  await press(/Add the chat/);
  await press(/Pick an export/);
  await press(/Tom/);
  expect(mockCopy.delete).toHaveBeenCalledTimes(1);
  for (const name of [/ran over/, /see you/])
    fireEvent.press(await screen.findByRole('checkbox', { name }));
  await press('Next');
  await press('Done');

  await launchApp({ path: '/app/cases/new' });
  expect(await screen.findByRole('button', { name: /Chat added/ })).toHaveTextContent(/3 messages/);
  expect(screen.getByLabelText('Story')).toHaveDisplayValue(SAMPLE_CASE.story);
});
