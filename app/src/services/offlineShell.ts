/** A phone has the app on board already. */
export function keepForOffline(): void {}
