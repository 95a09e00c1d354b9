import type { ReplayMessage, SafetyKind, Side } from '@couple-verdict/contract';
import { WHOLE_SCRIPT } from '../cli/standIn/parts';
import { hearCase, type HearingRequest } from '../judge/hearing';
import { writeReplay } from '../judge/replay/replay';
import type { Ruling } from '../judge/ruling';
import type { Statements } from '../judge/testimony';
import { createScriptedModel, type Script, type ScriptedModel } from '../model/scriptedModel';

export interface Courtroom {
  model: ScriptedModel;
  notices: [Side, SafetyKind][];
  /** Each request of these steps, or of all, as JSON. */
  sent(...steps: string[]): string[];
  hear(statements: Statements, options?: Partial<HearingRequest>): Promise<Ruling>;
  replay(
    statements: Statements,
    ruling: Ruling,
    attempt?: number,
    sharedMessages?: number[],
  ): Promise<ReplayMessage[]>;
}

export function told(a: string, b?: string): Statements {
  return { A: { text: a, chatSpeaker: null }, ...(b && { B: { text: b, chatSpeaker: null } }) };
}

/** The judge on the scripted model, with some of its replies replaced. */
export function courtroom(replies: Script = {}): Courtroom {
  const model = createScriptedModel({ ...WHOLE_SCRIPT, ...replies });
  const requests: { step: string }[] = [];
  const notices: Courtroom['notices'] = [];
  model.onRequest(({ signal, ...request }) => requests.push(request));
  return {
    model,
    notices,
    sent: (...steps) =>
      requests
        .filter(({ step }) => steps.length === 0 || steps.includes(step))
        .map((request) => JSON.stringify(request)),
    async hear(statements, options) {
      const onDisclosure = async (...notice: [Side, SafetyKind]): Promise<void> =>
        void notices.push(notice);
      const ruling = await hearCase(model, {
        statements,
        mode: 'normal',
        onDisclosure,
        ...options,
      });
      if (!ruling) throw new Error('A notice stood instead of the verdict.');
      return ruling;
    },
    replay: (statements, ruling, attempt = 0, sharedMessages) =>
      writeReplay(model, { statements, ruling, attempt, sharedMessages }),
  };
}
