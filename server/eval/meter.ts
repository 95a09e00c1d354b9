import type { LanguageModel, Usage } from '../src/model/languageModel';
import { markdownTable } from './report';

interface StepUsage extends Usage {
  calls: number;
  seconds: number;
}

export interface Meter {
  model: LanguageModel;
  /** Each step's usage, as the mean of so many runs. */
  table(runs: number): string;
}

export function stopwatch(): () => number {
  const start = performance.now();
  return () => (performance.now() - start) / 1000;
}

export function meter(model: LanguageModel): Meter {
  const steps = new Map<string, StepUsage>();
  async function metered<Reply extends Usage>(
    step: string,
    ask: () => Promise<Reply>,
  ): Promise<Reply> {
    const elapsed = stopwatch();
    const reply = await ask();
    const used = steps.get(step) ?? { calls: 0, tokensIn: 0, tokensOut: 0, seconds: 0 };
    steps.set(step, {
      calls: used.calls + 1,
      tokensIn: used.tokensIn + reply.tokensIn,
      tokensOut: used.tokensOut + reply.tokensOut,
      seconds: used.seconds + elapsed(),
    });
    return reply;
  }
  return {
    model: {
      ...model,
      write: (request) => metered(request.step, () => model.write(request)),
      odds: (request) => metered(request.step, () => model.odds(request)),
    },
    table: (runs) =>
      markdownTable(
        ['Step', 'Calls', 'Tokens in', 'Tokens out', 'Seconds'],
        Array.from(steps, ([step, { calls, tokensIn, tokensOut, seconds }]) => [
          step,
          (calls / runs).toFixed(1),
          (tokensIn / runs).toFixed(0),
          (tokensOut / runs).toFixed(0),
          (seconds / runs).toFixed(1),
        ]),
      ),
  };
}
