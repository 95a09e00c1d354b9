import { Share } from 'react-native';
import { asErrand } from './locking';

/** Resolves once the user has sent or cancelled, and rejects where there is no share sheet. */
export async function openShareSheet(message: string): Promise<'shared' | 'cancelled'> {
  const { action } = await asErrand(() => Share.share({ message }));
  return action === Share.dismissedAction ? 'cancelled' : 'shared';
}
