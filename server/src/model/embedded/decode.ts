import { randomInt } from 'node:crypto';
import {
  LlamaGrammarEvaluationState,
  type LlamaContextSequence as Sequence,
  type Token,
  TokenBias,
} from 'node-llama-cpp';
import { AiFailed, type ModelReply, type ModelRequest, type Odds } from '../languageModel';
import { gradePositions } from '../odds';
import { dueWords } from './dueWords';
import { toGradeForm, type GradeForm } from './gradeForm';
import { toGrammar } from './grammar';

type Written = Omit<ModelReply, 'tokensIn'>;

/** An abort is noticed between batches. */
const PROMPT_BATCH = 256;
const SMALLEST_USEFUL_REPLY = 256;
const DIGITS = Array.from('0123456789');
const REPEAT_PENALTY = 1.1;
const REPEAT_WINDOW = 64;
const DECISIVE_BIAS = { logit: 100 };
// The grammar allows spaces only in prose, so keys, options, numbers and names go unpunished.
const PROSE_WORD = /^ [\p{Ll}\p{Lo}]/u;

function tokenize({ model }: Sequence, text: string): Token[] {
  return model.tokenize(text, false, 'trimLeadingSpace');
}

/** Past the end of its context, the engine would silently drop the start of the prompt. */
function requireRoom({ contextSize }: Sequence, used: number, needed: number): number {
  const room = contextSize - 1 - used;
  if (room >= needed) return room;
  throw new AiFailed(
    'modelFailed',
    `A prompt of ${used} tokens leaves no room for a reply in a context of ${contextSize}.`,
  );
}

/** Reads all but the last token, skipping the prefix that the sequence holds. Returns the last. */
async function readUpToLast(
  sequence: Sequence,
  tokens: Token[],
  signal?: AbortSignal,
): Promise<Token> {
  const head = tokens.slice(0, -1);
  await sequence.adaptStateToTokens(head, false);
  while (sequence.nextTokenIndex < head.length) {
    signal?.throwIfAborted();
    const from = sequence.nextTokenIndex;
    await sequence.evaluateWithoutGeneratingNewTokens(head.slice(from, from + PROMPT_BATCH));
  }
  return tokens.at(-1) as Token;
}

/** Reads the tokens in one pass, and gives the relative weight of each digit coming next. */
async function nextDigitOdds(sequence: Sequence, tokens: Token[]): Promise<Odds> {
  const digitTokens = DIGITS.map((digit) => tokenize(sequence, digit).at(-1) as Token);
  // Unfiltered, a map of the whole vocabulary would be built on the event loop.
  const generateNext = { logits: { filter: { tokens: digitTokens } } };
  const results = await sequence.controlledEvaluate([
    ...tokens.slice(0, -1),
    [tokens.at(-1) as Token, { generateNext }],
  ]);
  const logits = digitTokens.map((token) => results.at(-1)?.next.logits?.get(token) ?? -Infinity);
  const highest = Math.max(...logits);
  return Object.fromEntries(logits.map((logit, digit) => [digit, Math.exp(logit - highest)]));
}

/** Feeds the known JSON as input, so that each grade costs one pass through the model. */
async function fillIn(
  sequence: Sequence,
  prompt: Token[],
  form: GradeForm,
  signal?: AbortSignal,
): Promise<Written> {
  const blanks = form.blanks.map((blank) => ({
    ...blank,
    lead: tokenize(sequence, blank.textBefore),
  }));
  requireRoom(
    sequence,
    prompt.length,
    blanks.reduce((sum, { lead }) => sum + lead.length + 1, 0),
  );
  let unread = [await readUpToLast(sequence, prompt, signal)];
  let text = '';
  const odds: Odds[] = [];
  for (const { textBefore, lead, options } of blanks) {
    signal?.throwIfAborted();
    const weights = await nextDigitOdds(sequence, [...unread, ...lead]);
    const likeliest = options.reduce((best, option) =>
      (weights[option] ?? 0) > (weights[best] ?? 0) ? option : best,
    );
    odds.push(weights);
    text += textBefore + likeliest;
    unread = tokenize(sequence, likeliest);
  }
  return { text: text + form.ending, complete: true, odds, tokensOut: blanks.length };
}

/** Goes back over a freely written reply for the odds of the grades in it. */
async function rereadGrades(
  sequence: Sequence,
  prompt: Token[],
  reply: Token[],
  signal?: AbortSignal,
): Promise<Odds[]> {
  const odds: Odds[] = [];
  for (const position of gradePositions(reply.map((token) => sequence.model.detokenize([token])))) {
    const last = await readUpToLast(sequence, [...prompt, ...reply.slice(0, position)], signal);
    odds.push(await nextDigitOdds(sequence, [last]));
  }
  return odds;
}

/**
 * A grammar lets a model spell words that it did not expect in any pieces ("W", "h", "et"), and the
 * text after such pieces is garbled. Words that are due anyway are given in their usual tokens.
 */
function favourUsualToken(sequence: Sequence, due: string[]): TokenBias {
  const bias = new TokenBias(sequence.model.tokenizer);
  const [token, ...rivals] = new Set(due.map((words) => tokenize(sequence, words.trimEnd())[0]));
  return token === undefined || rivals.length > 0 ? bias : bias.set(token, DECISIVE_BIAS);
}

async function sample(
  sequence: Sequence,
  prompt: Token[],
  request: ModelRequest,
): Promise<Written> {
  const { model } = sequence;
  const { maxTokens, signal } = request;
  const room = requireRoom(sequence, prompt.length, Math.min(maxTokens, SMALLEST_USEFUL_REPLY));
  const grammar = await model.llama.createGrammar({ grammar: toGrammar(request.schema) });
  const reply: Token[] = [];
  const words: Token[] = [];
  const tokens = sequence.evaluate([await readUpToLast(sequence, prompt, signal)], {
    temperature: request.temperature,
    seed: randomInt(2 ** 31),
    grammarEvaluationState: new LlamaGrammarEvaluationState({ model, grammar }),
    tokenBias: () => favourUsualToken(sequence, dueWords(request.schema, model.detokenize(reply))),
    repeatPenalty: {
      penalty: REPEAT_PENALTY,
      maxPunishTokens: REPEAT_WINDOW,
      punishTokens: () => words.slice(-REPEAT_WINDOW),
    },
  });
  let complete = true;
  for await (const token of tokens) {
    signal?.throwIfAborted();
    complete = reply.length < Math.min(maxTokens, room);
    if (!complete) break;
    if (PROSE_WORD.test(model.detokenize([token], false, reply))) words.push(token);
    reply.push(token);
    request.onText?.(model.detokenize(reply));
  }
  const odds =
    complete && request.graded ? await rereadGrades(sequence, prompt, reply, signal) : undefined;
  return { text: model.detokenize(reply), complete, odds, tokensOut: reply.length };
}

export async function decode(
  sequence: Sequence,
  prompt: Token[],
  request: ModelRequest,
): Promise<ModelReply> {
  const form = request.graded ? toGradeForm(request.schema) : null;
  const written = form
    ? await fillIn(sequence, prompt, form, request.signal)
    : await sample(sequence, prompt, request);
  return { ...written, tokensIn: prompt.length };
}
