import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { renderPart } from '../../../../testing';
import { judgedCase, makingUp, sampleVerdict } from '../../../../testing/sampleCases';
import { printPage } from '../../../services/print';
import { ShareSheet } from './ShareSheet';

jest.mock('expo-print', () => ({ printAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const IMAGE = 'file:///cache/card.png';

beforeEach(() => {
  jest.mocked(captureRef).mockResolvedValue(Platform.OS === 'ios' ? '/cache/card.png' : IMAGE);
  jest.mocked(printAsync).mockReset().mockResolvedValue();
});

async function openSheet(courtCase = judgedCase()) {
  await renderPart(
    <ShareSheet courtCase={courtCase} verdict={sampleVerdict()} onClose={jest.fn()} />,
  );
  fireEvent(screen.getByTestId('image-card', { includeHiddenElements: true }), 'layout', {
    nativeEvent: { layout: { width: 360, height: 450 } },
  });
}

test('a failed capture can be tried again, and the previewed file goes to the share sheet', async () => {
  jest.mocked(captureRef).mockRejectedValueOnce(new Error('No memory'));
  await openSheet();
  fireEvent.press(await screen.findByText('Try again'));

  expect(await screen.findByLabelText(/^Preview of the image/)).toHaveProp('source', {
    uri: IMAGE,
  });
  fireEvent.press(screen.getByText('Share this image'));
  await waitFor(() =>
    expect(shareAsync).toHaveBeenCalledWith(
      IMAGE,
      expect.objectContaining({ mimeType: 'image/png' }),
    ),
  );
});

test('the print dialog gets a page with users’ text escaped, and none of the story', async () => {
  const rule = { text: 'We text <script> first.', agreedAt: '2027-01-07T12:00:00.000Z' };
  const proposedRule = { text: 'Not yet agreed.', by: 'B' } as const;
  await openSheet(
    judgedCase({
      title: '<script>alert(1)</script>',
      labelB: '<img src=x>',
      makingUp: makingUp('A', { rule, proposedRule }),
    }),
  );
  fireEvent.press(screen.getByText('Print or save as PDF'));
  await waitFor(() => expect(printAsync).toHaveBeenCalled());

  const [{ html }] = jest.mocked(printAsync).mock.lastCall!;
  expect(html).toContain('&#60;script&#62;alert(1)');
  expect(html).toContain('The partner shall book the dinner again.');
  expect(html).toMatch(/Our rule.+We text &#60;script&#62; first.+Agreed by both on January/s);
  expect(html).not.toMatch(/<script|<img|I sat there|Not yet agreed/);
});

test('a printer’s failure is shown, but a closed print dialog is no failure', async () => {
  jest.mocked(printAsync).mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' });
  await expect(printPage('')).resolves.toBeUndefined();

  jest.mocked(printAsync).mockRejectedValueOnce(new Error('No print service'));
  await openSheet();
  fireEvent.press(screen.getByText('Print or save as PDF'));
  expect(await screen.findByText(/^This device couldn’t open that/)).toBeOnTheScreen();
});
