import type { Case, NewExhibit } from '@couple-verdict/contract';
import { OWN_SIDE } from '../partyNames';

/** The reader's exhibit as a form holds it, for a statement that is to be sent anew. */
export function ownExhibit({ exhibits, role }: Case): NewExhibit | null {
  const own = exhibits.find(({ side }) => side === OWN_SIDE[role]);
  if (!own) return null;
  return {
    messages: own.messages.map(({ sender, text, time, day }) => ({
      from: sender === own.side ? 'me' : 'partner',
      text,
      time,
      day,
    })),
  };
}
