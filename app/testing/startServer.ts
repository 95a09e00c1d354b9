import { join } from 'node:path';
import { startStandIn, type StandIn } from '../../e2e/support/standIn';

declare global {
  var standIn: StandIn;
}

export default async function startServer({ rootDir }: { rootDir: string }): Promise<void> {
  globalThis.standIn = await startStandIn(join(rootDir, '..'), 'source');
  process.env.STAND_IN_URL = globalThis.standIn.url;
}
