import type { LanguageModel } from '../src/model/languageModel';
import { markdownTable } from './report';

interface Usage {
  calls: number;
  tokensIn: number;
  tokensOut: number;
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
  const steps = new Map<string, Usage>();
  return {
    model: {
      ...model,
      async generate(request) {
        const elapsed = stopwatch();
        const reply = await model.generate(request);
        const used = steps.get(request.step) ?? { calls: 0, tokensIn: 0, tokensOut: 0, seconds: 0 };
        steps.set(request.step, {
          calls: used.calls + 1,
          tokensIn: used.tokensIn + reply.tokensIn,
          tokensOut: used.tokensOut + reply.tokensOut,
          seconds: used.seconds + elapsed(),
        });
        return reply;
      },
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
