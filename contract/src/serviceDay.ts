// Korea keeps no summer time, and Hermes has no named time zones.
const KST_OFFSET_MS = 9 * 60 * 60 * 1000;

/** The date in Korea, as `YYYY-MM-DD`. Daily limits and balance games turn over with it. */
export function serviceDay(instant: Date): string {
  return new Date(instant.getTime() + KST_OFFSET_MS).toISOString().slice(0, 10);
}
