/** Whole percentages that add to 100, by largest remainder. All are zero when the amounts are. */
export function toPercentages(amounts: readonly number[]): number[] {
  const total = amounts.reduce((sum, amount) => sum + amount, 0);
  if (total === 0) return amounts.map(() => 0);
  const shares = amounts.map((amount) => {
    const whole = Math.floor((amount * 100) / total);
    return { whole, remainder: amount * 100 - whole * total };
  });
  const leftOver = 100 - shares.reduce((sum, share) => sum + share.whole, 0);
  const roundedUp = [...shares].sort((a, b) => b.remainder - a.remainder).slice(0, leftOver);
  return shares.map((share) => share.whole + (roundedUp.includes(share) ? 1 : 0));
}
