/** Points for each model that has been fitted, by its name. `npm run eval -- fit` prints a row. */
const FITTED = new Map<string, number>([['SmolLM2-360M-Instruct-Q4_0', -4]]);

/** What is added to the share of a party who was heard alone, to offset the teller's advantage. */
export function narratorCorrectionFor(modelName: string): number {
  return FITTED.get(modelName) ?? 0;
}
