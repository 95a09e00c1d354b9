import { i18n } from '../locales';
import { toast } from '../services/toast';

const NOTICE_MS = 10_000;

let waiting: (() => void) | null = null;

function sayUnsent(): void {
  toast.info(i18n.t('common.stillUnsent'), { duration: NOTICE_MS });
}

/** For a write that has led a guest to sign in. Words wait for their author to send them again. */
export function awaitSignIn(resume: () => void = sayUnsent): void {
  waiting = resume;
}

export function stopAwaitingSignIn(): void {
  waiting = null;
}

export function resumeAfterSignIn(): void {
  waiting?.();
  stopAwaitingSignIn();
}
