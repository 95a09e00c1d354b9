import type { Mode, SafetyKind, Side } from '@couple-verdict/contract';
import type { ModelRequest } from '../../model/languageModel';
import { createScriptedModel, type Script, type ScriptedModel } from '../../model/scriptedModel';
import { hearCase, type Statements } from '../hearing';
import type { Ruling } from '../ruling';
import { judgeScript } from '../../cli/standIn/judgeScript';

type Sent = Omit<ModelRequest, 'signal' | 'onText'>;

export interface Courtroom {
  model: ScriptedModel;
  notices: [Side, SafetyKind][];
  drafts: Partial<Ruling>[];
  /** The requests of these steps, or of all. */
  sent(...steps: string[]): Sent[];
  /** Every word that those requests showed the model. */
  shown(...steps: string[]): string;
  hear(statements: Statements, mode?: Mode): Promise<Ruling | null>;
}

export function told(a: string, b?: string): Statements {
  return { A: { text: a, chatSpeaker: null }, ...(b && { B: { text: b, chatSpeaker: null } }) };
}

/** The judge on the scripted model, with some of its replies replaced. */
export function courtroom(replies: Script = {}): Courtroom {
  const model = createScriptedModel({ ...judgeScript, ...replies });
  const requests: Sent[] = [];
  const notices: Courtroom['notices'] = [];
  const drafts: Courtroom['drafts'] = [];
  model.onRequest(({ signal, onText, ...request }) => requests.push(request));
  const sent = (...steps: string[]): Sent[] =>
    requests.filter(({ step }) => steps.length === 0 || steps.includes(step));
  return {
    model,
    notices,
    drafts,
    sent,
    shown: (...steps) =>
      sent(...steps)
        .flatMap(({ messages }) => messages.map(({ content }) => content))
        .join('\n'),
    hear: (statements, mode = 'normal') =>
      hearCase(model, {
        statements,
        mode,
        onDisclosure: async (...notice) => void notices.push(notice),
        onProgress: (_stage, draft) => drafts.push(draft),
      }),
  };
}
