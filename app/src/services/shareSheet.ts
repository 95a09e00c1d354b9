import { Share } from 'react-native';

/** Resolves once the user has sent or cancelled, and rejects where there is no share sheet. */
export async function openShareSheet(message: string): Promise<'shared' | 'cancelled'> {
  const { action } = await Share.share({ message });
  return action === Share.dismissedAction ? 'cancelled' : 'shared';
}
