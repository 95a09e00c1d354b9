export interface LengthLimit {
  readonly min: number;
  readonly max: number;
}

/** In code points of cleaned text: see `textLength`. */
export const TEXT_LIMITS = {
  caseTitle: { min: 5, max: 60 },
  statement: { min: 50, max: 3000 },
  amendment: { min: 10, max: 500 },
  factNote: { min: 1, max: 200 },
  label: { min: 1, max: 20 },
  chatSpeaker: { min: 1, max: 60 },
  comment: { min: 1, max: 500 },
  counselQuestion: { min: 20, max: 2000 },
  /** These two are sent as one `counselQuestion`. */
  counselAboutCase: { min: 20, max: 750 },
  counselContext: { min: 0, max: 1200 },
  counselFollowUp: { min: 1, max: 2000 },
  postTitle: { min: 2, max: 60 },
  postBody: { min: 1, max: 3000 },
  step: { min: 5, max: 300 },
  rule: { min: 5, max: 300 },
  reportReason: { min: 1, max: 500 },
} as const satisfies Record<string, LengthLimit>;

export const LIMITS = {
  aiRequestsPerDay: 10,
  refundedTriesPerDay: 20,
  replaysPerCase: 3,
  counselTurns: 10,
  inviteDays: 7,
  /** From a verdict until each party is asked whether it helped. */
  checkInDays: 3,
  profileEditDays: 30,
  votesForCharts: 5,
  reportsToHide: 3,
  pageSize: 20,
  bodyBytes: 64 * 1024,
  /** How long a route waits for the model before it answers 202. */
  longPollSeconds: 25,
  accessTokenMinutes: 15,
  /** How long a changed request under the same `Idempotency-Key` takes the place of the first. */
  resendMinutes: 60,
  emailCode: { digits: 6, minutes: 10, tries: 5 },
  reconciliationSteps: { min: 1, max: 5 },
} as const;

/** A chat that is filed as evidence, and the files that it is read from. */
export const EXHIBIT_LIMITS = {
  messages: 120,
  /** Of the messages' text, names and stamps aside. */
  characters: 4000,
  fileBytes: 10 * 2 ** 20,
  screenshots: 6,
  screenshotBytes: 10 * 2 ** 20,
  screenshotPixels: 25_000_000,
} as const;
