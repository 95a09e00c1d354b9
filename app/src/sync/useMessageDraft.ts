import { cleanText } from '@couple-verdict/contract';
import { readDraft, useDraft } from './drafts';

interface MessageDraft {
  text: string;
  setText: (text: string) => void;
  /** Takes out what the server now has. Whatever was typed while it was on its way stays. */
  onSent: (sent: string) => void;
}

export function useMessageDraft(draftKey: string): MessageDraft {
  const [text, save, clear] = useDraft(draftKey, '');
  const setText = (typed: string): void => (typed ? save(typed) : clear());
  function onSent(sent: string): void {
    const typed = readDraft<string>(draftKey) ?? '';
    const clean = cleanText(typed);
    const unsent = clean.startsWith(sent) ? clean.slice(sent.length).trimStart() : typed;
    clear();
    if (unsent) save(unsent);
  }
  return { text, setText, onSent };
}
