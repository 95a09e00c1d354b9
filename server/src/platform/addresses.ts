import { isIPv6 } from 'node:net';
import { networkInterfaces } from 'node:os';

const EVERY_INTERFACE = ['0.0.0.0', '::'];

export function isLoopbackUrl(url: string): boolean {
  return /^(localhost|127(\.\d+){3}|\[::1\])$/.test(new URL(url).hostname);
}

/** Home networks are mostly 192.168, so that goes before the addresses of VPNs and containers. */
function localNetworkAddress(): string {
  const addresses = Object.values(networkInterfaces())
    .flatMap((entries) => entries ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);
  return addresses.find((address) => address.startsWith('192.168.')) ?? addresses[0] ?? '127.0.0.1';
}

/** Where others reach a server that listens on this host and port. */
export function listeningUrl(host: string, port: number): string {
  if (EVERY_INTERFACE.includes(host)) return `http://${localNetworkAddress()}:${port}`;
  return `http://${isIPv6(host) ? `[${host}]` : host}:${port}`;
}
