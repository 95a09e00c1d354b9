import { i18n } from '../locales';
import { toast } from './toast';

const FAILURE_TOAST_MS = 8000;

export type ToastId = string | number;

const retryOffers = new Set<ToastId>();
let edits = 0;

export function showFailure(message: string, retry?: () => void): ToastId {
  const id = toast.error(message, {
    duration: FAILURE_TOAST_MS,
    action: retry && { label: i18n.t('common.retry'), onClick: retry },
  });
  if (retry) retryOffers.add(id);
  return id;
}

/** After an edit, a retry would send the form as it was, and its success would discard the edit. */
export function withdrawRetryOffers(): void {
  edits++;
  for (const id of retryOffers) toast.dismiss(id);
  retryOffers.clear();
}

/** Returns a check of whether anything was edited since this call, as while a write was on its way. */
export function watchForEdits(): () => boolean {
  const editsBefore = edits;
  return () => edits !== editsBefore;
}
