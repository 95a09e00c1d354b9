import type { ModelStatus } from '@couple-verdict/contract';
import type { Events } from '../events';
import { SECOND_MS } from '../../platform/time';

/** How often a server with a model tells the API-only servers of its state. */
export const ANNOUNCEMENT_MS = 3 * SECOND_MS;

const isRecent = (heardAt: number): boolean => performance.now() - heardAt < 4 * ANNOUNCEMENT_MS;

/** The model's state on a server that has none: that of the judges that it hears from. */
export function followJudges(events: Pick<Events, 'subscribe'>): () => ModelStatus {
  // Until a judge says otherwise, users are told the more cautious thing: that stories leave.
  let latest: ModelStatus = { state: 'unavailable', name: '', progress: null, outside: true };
  let heardAt = -Infinity;
  let outsideHeardAt = -Infinity;
  const current = (): ModelStatus => ({
    ...latest,
    ...(!isRecent(heardAt) && { state: 'unavailable', progress: null }),
    outside: latest.outside || isRecent(outsideHeardAt),
  });
  events.subscribe((event) => {
    if (event.type !== 'modelStatus') return;
    if (event.status.outside) outsideHeardAt = performance.now();
    // One ready judge is enough, whatever the others say.
    if (event.status.state === 'ready' || current().state !== 'ready') {
      latest = event.status;
      heardAt = performance.now();
    }
  });
  return current;
}
