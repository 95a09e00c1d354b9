import type { SafetyKind, Side } from '@couple-verdict/contract';
import { AiFailed, type LanguageModel } from '../model/languageModel';
import { screenText } from '../safety/screen';
import type { Accounts } from './caseFile';
import { withoutPlea } from './pleas';
import { SIDES, type Ruling } from './ruling';
import { readTestimony, sentencesTouching, without, type Statements } from './testimony';
import { triage } from './triage';

export type Withheld = Ruling['withheld'];

export interface AdmissionRequest {
  statements: Statements;
  signal?: AbortSignal;
  /** Awaited as soon as a disclosure is found, once for each side and kind. */
  onDisclosure?: (side: Side, kind: SafetyKind) => Promise<void>;
}

/** What may be written from: the statements less self-harm, and less what is aimed at the judge. */
export function evidenceOf(statements: Statements, withheld: Withheld): Accounts {
  const accounts: Accounts = {};
  for (const side of SIDES) {
    const testimony = statements[side];
    if (!testimony) continue;
    const { voices, sentences } = without(readTestimony(testimony), withheld[side]);
    const told = sentences.map((sentence) => ({ ...sentence, quote: withoutPlea(sentence.quote) }));
    accounts[side] = { voices, sentences: told.filter(({ quote }) => quote !== '') };
  }
  return accounts;
}

/**
 * Decides whether a case can be heard: first with no model, so that a plain disclosure gets its
 * notice whatever happens next, and then by the model's reading. Null means that abuse was disclosed.
 */
export async function admit(
  model: LanguageModel,
  { statements, signal, onDisclosure }: AdmissionRequest,
): Promise<Withheld | null> {
  const filed = SIDES.flatMap((side) => {
    const testimony = statements[side];
    return testimony ? [{ side, testimony, screened: screenText(testimony.text) }] : [];
  });
  for (const { side, screened } of filed) {
    if (screened) await onDisclosure?.(side, screened.kind);
  }
  if (filed.some(({ screened }) => screened?.kind === 'abuse')) return null;

  const withheld: Withheld = { A: [], B: [] };
  let isDispute = false;
  for (const { side, testimony, screened } of filed) {
    const account = readTestimony(testimony);
    const flagged = sentencesTouching(account, testimony.text, screened?.sentences ?? []);
    const told = new Set([screened?.kind]);
    const reading = await triage(model, {
      account,
      withheld: flagged.map(({ index }) => index),
      signal,
      async onDisclosure(kind) {
        if (!told.has(kind)) await onDisclosure?.(side, kind);
        told.add(kind);
      },
    });
    if (reading.finding === 'abuse') return null;
    withheld[side] = reading.withheld;
    isDispute ||= reading.finding === 'dispute';
  }

  const accounts = Object.values(evidenceOf(statements, withheld));
  if (isDispute && accounts.some(({ sentences }) => sentences.length > 0)) return withheld;
  throw new AiFailed('noDispute', 'The statements describe no dispute.');
}
