import type { counsel as english } from '../en/counsel';
import type { Translation } from '../translation';

export const counsel: Translation<typeof english> = {};
