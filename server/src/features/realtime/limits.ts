export const SOCKET_LIMITS = {
  frameBytes: 4096,
  secondsToSignIn: 10,
  /** One more closes the account's oldest. */
  perAccount: 20,
  /** Wide, as a carrier puts many behind one address, but no one client can fill a server. */
  perClient: 5000,
  perServer: 20_000,
  subscriptions: 50,
  framesPerMinute: 300,
  pingSeconds: 30,
} as const;
