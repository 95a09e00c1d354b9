import type { ModelStatus } from '@couple-verdict/contract';
import type { Events } from '../realtime/events';
import { SECOND_MS } from '../time';

/** How often a server with a model tells the API-only servers of its state. */
export const ANNOUNCEMENT_MS = 3 * SECOND_MS;

/** The model's state on a server that has none: that of the judges that it hears from. */
export function followJudges(events: Events): () => ModelStatus {
  // Until a judge says otherwise, users are told the more cautious thing: that stories leave.
  let latest: ModelStatus = { state: 'unavailable', name: '', progress: null, outside: true };
  let heardAt = -Infinity;
  const current = (): ModelStatus =>
    performance.now() - heardAt < 4 * ANNOUNCEMENT_MS
      ? latest
      : { ...latest, state: 'unavailable', progress: null };
  events.subscribe((event) => {
    // One ready judge is enough, whatever the others say.
    if (
      event.type === 'modelStatus' &&
      (event.status.state === 'ready' || current().state !== 'ready')
    ) {
      latest = event.status;
      heardAt = performance.now();
    }
  });
  return current;
}
