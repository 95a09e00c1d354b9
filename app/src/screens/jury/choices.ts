import type { VoteChoice } from '@couple-verdict/contract';
import type { ColorName } from '../../constants';

/** Left to right, as on the fault bar, with the even vote between the two sides. */
export const CHOICES: readonly { choice: VoteChoice; color: ColorName; tint: ColorName }[] = [
  { choice: 'A', color: 'sideA', tint: 'brandTint' },
  { choice: 'equal', color: 'outline', tint: 'inset' },
  { choice: 'B', color: 'sideB', tint: 'warningTint' },
];
