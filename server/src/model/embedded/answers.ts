import type { LlamaContextSequence as Sequence, LlamaModel, Token } from 'node-llama-cpp';
import {
  AiFailed,
  type LineReply,
  type LineRequest,
  type OddsReply,
  type OddsRequest,
} from '../languageModel';
import { toOdds } from '../probabilities';
import { readLine } from '../readLine';

/** An abort is noticed between batches. */
const BATCH = 256;

/** Past the end of its context, the engine would silently drop the start of the prompt. */
function requireRoom({ contextSize }: Sequence, prompt: Token[], replyTokens: number): void {
  if (prompt.length + replyTokens < contextSize) return;
  throw new AiFailed(
    'modelFailed',
    `A prompt of ${prompt.length} tokens leaves no room for a reply in a context of ${contextSize}.`,
  );
}

/** Reads what the sequence lacks of the prompt, except for the last batch, which starts the reply. */
async function catchUp(
  sequence: Sequence,
  prompt: Token[],
  signal: AbortSignal | undefined,
): Promise<{ lastBatch: Token[]; tokensIn: number }> {
  await sequence.adaptStateToTokens(prompt.slice(0, -1), false);
  const tokensIn = prompt.length - sequence.nextTokenIndex;
  while (prompt.length - sequence.nextTokenIndex > BATCH) {
    const from = sequence.nextTokenIndex;
    await sequence.evaluateWithoutGeneratingNewTokens(prompt.slice(from, from + BATCH));
    signal?.throwIfAborted();
  }
  return { lastBatch: prompt.slice(sequence.nextTokenIndex), tokensIn };
}

export async function writeLine(
  sequence: Sequence,
  prompt: Token[],
  request: LineRequest,
): Promise<LineReply> {
  const { maxTokens, temperature, seed, signal } = request;
  requireRoom(sequence, prompt, maxTokens + 1);
  const { lastBatch, tokensIn } = await catchUp(sequence, prompt, signal);
  const reply: Token[] = [];
  const read = (stopped: boolean): LineReply => ({
    ...readLine(request, sequence.model.detokenize(reply, false, prompt), stopped),
    tokensIn,
    tokensOut: reply.length,
  });
  for await (const token of sequence.evaluate(lastBatch, { temperature, seed })) {
    signal?.throwIfAborted();
    reply.push(token);
    const soFar = read(false);
    if (soFar.complete || reply.length > maxTokens) return soFar;
  }
  return read(true);
}

/** The tokens that begin each option and no other. Some chat formats start a reply with a space. */
function firstTokens(model: LlamaModel, options: readonly string[]): Token[][] {
  const starts = options.map((option) => [
    ...new Set(
      [option, ` ${option}`].flatMap((text) =>
        model.tokenize(text, false, 'trimLeadingSpace').slice(0, 1),
      ),
    ),
  ]);
  return starts.map((own) =>
    own.filter(
      (token) =>
        model.detokenize([token]).trim() !== '' &&
        starts.every((other) => other === own || !other.includes(token)),
    ),
  );
}

export async function readOdds(
  sequence: Sequence,
  prompt: Token[],
  { step, options, signal }: OddsRequest,
): Promise<OddsReply> {
  const starts = firstTokens(sequence.model, options);
  if (starts.some((tokens) => tokens.length === 0)) {
    throw new AiFailed('modelFailed', `Two options of the ${step} step begin with the same token.`);
  }
  requireRoom(sequence, prompt, 1);
  const { lastBatch, tokensIn } = await catchUp(sequence, prompt, signal);
  // Unfiltered, a map of the whole vocabulary would be built on the event loop.
  const generateNext = { logits: { filter: { tokens: starts.flat() } } };
  const results = await sequence.controlledEvaluate([
    ...lastBatch.slice(0, -1),
    [lastBatch.at(-1) as Token, { generateNext }],
  ]);
  const logits = results.at(-1)?.next.logits ?? new Map<Token, number>();
  const highest = Math.max(...logits.values());
  const weights = starts.map((tokens) =>
    tokens.reduce((sum, token) => sum + Math.exp((logits.get(token) ?? -Infinity) - highest), 0),
  );
  return { odds: toOdds(weights), tokensIn, tokensOut: 1 };
}
