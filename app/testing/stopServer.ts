export default function stopServer(): Promise<void> {
  return globalThis.standIn.stop();
}
