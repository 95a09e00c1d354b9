import type { jury as english } from '../en/jury';
import type { Translation } from '../translation';

export const jury: Translation<typeof english> = {};
