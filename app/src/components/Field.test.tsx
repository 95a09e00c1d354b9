import { newCaseSchema, TEXT_LIMITS } from '@couple-verdict/contract';
import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { Button, Field } from '.';
import { renderPart, SAMPLE_CASE } from '../../testing';
import { i18n } from '../locales';
import { discardDraft, readDraft, restoreDrafts } from '../sync/drafts';
import { useSchemaForm } from '../sync/useSchemaForm';

function Form({ onValid = jest.fn() }) {
  const { control, handleSubmit } = useSchemaForm({
    schema: newCaseSchema,
    names: {
      title: 'Title',
      story: i18n.language === 'ko' ? '사연' : 'Story',
      labelA: 'You',
      labelB: 'Them',
    },
    defaultValues: SAMPLE_CASE,
    draftKey: 'form',
  });
  return (
    <>
      <Field control={control} name="title" label="Title" limit={TEXT_LIMITS.caseTitle} />
      <Field control={control} name="story" label="Story" limit={TEXT_LIMITS.statement} />
      <Field control={control} name="labelB" label="Them" />
      <Button label="Send" onPress={handleSubmit((values) => onValid(values))} />
    </>
  );
}

const type = (label: string, text: string) =>
  fireEvent.changeText(screen.getByLabelText(label), text);
const send = () => fireEvent.press(screen.getByRole('button', { name: 'Send' }));

test.each([
  ['59 letters and an emoji', `${'a'.repeat(59)}😀`],
  ['60 Hangul syllables as a Mac pastes them', '자해'.repeat(30).normalize('NFD')],
])('%s count as 60, and are accepted', async (_name, title) => {
  const onValid = jest.fn();
  await renderPart(<Form onValid={onValid} />);
  type('Title', title);
  expect(screen.getByText('60 / 60')).toBeOnTheScreen();
  send();
  await waitFor(() =>
    expect(onValid).toHaveBeenCalledWith(
      expect.objectContaining({ title: title.normalize('NFC') }),
    ),
  );
});

test('a syllable composed past the limit stays whole, and the error names the limit', async () => {
  await renderPart(<Form />);
  type('Title', '가'.repeat(60));
  await userEvent.type(screen.getByLabelText('Title'), '힣');
  send();
  expect(await screen.findByText('Title can be at most 60 characters.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue(`${'가'.repeat(60)}힣`);
});

test.each([
  ['en', 'Story', 'Story needs at least 50 characters.', 'a'.repeat(30)],
  ['en', 'Story', 'Story can be at most 3,000 characters.', 'a'.repeat(3001)],
  ['en', 'Them', 'Them can’t be empty.', '\u200b \u3164'],
  ['en', 'Them', '“Them” must be different from “You”.', 'me'],
  ['ko', 'Story', '사연은 50자 이상 써 주세요.', '짧은 글'],
])('in %s, %s can say: %s', async (language, label, message, text) => {
  await i18n.changeLanguage(language);
  await renderPart(<Form />);
  type(label, text);
  send();
  expect(await screen.findByRole('alert')).toHaveTextContent(message);
  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(message),
  );
});

test('typed text comes back after a restart, until the draft is discarded', async () => {
  await renderPart(<Form />);
  type('Title', 'The dishes, again');
  screen.unmount();
  await restoreDrafts();

  await renderPart(<Form onValid={jest.fn(() => discardDraft('form'))} />);
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('The dishes, again');
  send();
  await waitFor(() => expect(readDraft('form')).toBeUndefined());
  fireEvent(screen.getByLabelText('Title'), 'blur');
  await restoreDrafts();
  expect(readDraft('form')).toBeUndefined();
});
