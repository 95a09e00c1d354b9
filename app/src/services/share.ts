import { i18n } from '../locales';
import { writeClipboard } from './clipboard';
import { openShareSheet } from './shareSheet';
import { toast } from './toast';

export type ShareOutcome = 'shared' | 'cancelled' | 'copied' | 'failed';

/** Copies, and says in a toast whether it worked. */
export async function copyText(text: string): Promise<'copied' | 'failed'> {
  const copied = await writeClipboard(text).catch(() => false);
  if (copied) toast.success(i18n.t('common.copied'));
  else toast.error(i18n.t('common.copyFailed'));
  return copied ? 'copied' : 'failed';
}

/** Opens the share sheet, or copies where there is none. Browsers allow both only just after a tap. */
export function shareText(text: string): Promise<ShareOutcome> {
  return openShareSheet(text).catch(() => copyText(text));
}
