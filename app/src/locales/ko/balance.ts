import type { balance as english } from '../en/balance';
import type { Translation } from '../translation';

export const balance: Translation<typeof english> = {};
