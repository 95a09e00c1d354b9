import type { invite as english } from '../en/invite';
import type { Translation } from '../translation';

export const invite: Translation<typeof english> = {};
