export const SOCKET_LIMITS = {
  frameBytes: 4096,
  secondsToSignIn: 10,
  /** One more closes the account's oldest. */
  perAccount: 20,
  perServer: 20_000,
  subscriptions: 50,
  framesPerMinute: 300,
  pingSeconds: 30,
} as const;
