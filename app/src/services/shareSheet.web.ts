import { asErrand } from './locking';

export async function openShareSheet(text: string): Promise<'shared' | 'cancelled'> {
  try {
    await asErrand(() => navigator.share({ text }));
    return 'shared';
  } catch (error) {
    if (error instanceof DOMException && error.name === 'AbortError') return 'cancelled';
    throw error;
  }
}
