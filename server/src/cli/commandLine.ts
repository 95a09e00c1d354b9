import { renderUnicodeCompact } from 'uqr';
import { isLoopbackUrl } from '../platform/addresses';
import type { RunningServer } from './server';
import { readSettings, type Settings } from '../platform/settings';
import { closeOnSignal, tell } from '../platform/terminal';

export function settingsFor(lan: boolean): Settings {
  return readSettings(lan ? { ...process.env, HOST: '0.0.0.0' } : process.env);
}

/** Says where the app is, and keeps serving until a signal comes. */
export function serveUntilStopped(server: RunningServer, name: string, lan: boolean): void {
  closeOnSignal(server);
  const url = server.services.publicUrl();
  tell(`${name} is running at ${url}${url === server.url ? '' : `, served from ${server.url}`}`);
  if (!lan) return;
  tell(
    isLoopbackUrl(url)
      ? 'That address opens only on this computer. Join a network, or set PUBLIC_URL.'
      : `Scan this with a phone on the same network:\n${renderUnicodeCompact(url)}`,
  );
}
