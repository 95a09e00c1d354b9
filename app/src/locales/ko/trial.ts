import type { trial as english } from '../en/trial';
import type { Translation } from '../translation';

export const trial: Translation<typeof english> = {};
