import type { Llama, Token } from 'node-llama-cpp';
import type { Embed } from '../languageModel';

/** E5's makers ask for this before a text that is to be classified. */
const PREFIX = 'query: ';
const CONTEXT_TOKENS = 256;
/** The rest of a longer text is not read. */
const TEXT_TOKENS = 200;

export async function loadEmbedder(
  llama: Llama,
  modelPath: string,
  threads: number,
): Promise<Embed> {
  const model = await llama.loadModel({ modelPath });
  const context = await model.createEmbeddingContext({ contextSize: CONTEXT_TOKENS, threads });
  return async ({ text, signal }) => {
    signal?.throwIfAborted();
    // For this kind of vocabulary the library adds the end token, but not the start.
    const tokens = [
      model.tokens.bos as Token,
      ...model.tokenize(PREFIX + text).slice(0, TEXT_TOKENS),
    ];
    const { vector } = await context.getEmbeddingFor(tokens);
    const length = Math.hypot(...vector);
    return vector.map((value) => value / length);
  };
}
