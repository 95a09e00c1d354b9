import { createHash } from 'node:crypto';
import { listPieces } from '../model/pack/pieces';
import { SMOL_LM3 } from '../model/pack/smolLm3';

const WIDTH = 256;
const INNER_WIDTH = 512;
const HEADS = 2;
const ADDED = ['<|begin_of_text|>', '<|im_start|>', '<|im_end|>', '<think>', '</think>'];
const WEIGHTS = 'model-00001-of-00001.safetensors';

/** GPT-2's spelling of each byte: one that cannot be printed moves past U+00FF. */
function byteTokens(): string[] {
  let moved = 0;
  return Array.from({ length: 256 }, (_, byte) => {
    const printable = /[!-~¡-¬®-ÿ]/.test(String.fromCharCode(byte));
    return String.fromCharCode(printable ? byte : 256 + moved++);
  });
}

const TOKENS = [...byteTokens(), 'ĊĊ', ...ADDED];

const SHAPES = {
  embed_tokens: [TOKENS.length, WIDTH],
  norm: [WIDTH],
  'layers.0.input_layernorm': [WIDTH],
  'layers.0.post_attention_layernorm': [WIDTH],
  'layers.0.self_attn.q_proj': [WIDTH, WIDTH],
  'layers.0.self_attn.k_proj': [WIDTH / HEADS, WIDTH],
  'layers.0.self_attn.v_proj': [WIDTH / HEADS, WIDTH],
  'layers.0.self_attn.o_proj': [WIDTH, WIDTH],
  'layers.0.mlp.gate_proj': [INNER_WIDTH, WIDTH],
  'layers.0.mlp.up_proj': [INNER_WIDTH, WIDTH],
  'layers.0.mlp.down_proj': [WIDTH, INNER_WIDTH],
};

/** Repeatable noise, as bfloat16. */
function weights(name: string, [rows = 1, columns]: number[]): Buffer {
  const noise = createHash('shake128', { outputLength: rows * (columns ?? 1) })
    .update(name)
    .digest();
  const values = Float32Array.from(noise, (byte) => (columns ? (byte - 128) / 1024 : 1));
  return Buffer.from(
    Uint16Array.from(new Uint32Array(values.buffer), (bits) => bits >>> 16).buffer,
  );
}

function safetensors(): Buffer {
  const header: Record<string, unknown> = { __metadata__: { format: 'pt' } };
  let data = Buffer.alloc(0);
  for (const [name, shape] of Object.entries(SHAPES)) {
    const start = data.length;
    data = Buffer.concat([data, weights(name, shape)]);
    header[`model.${name}.weight`] = { dtype: 'BF16', shape, data_offsets: [start, data.length] };
  }
  const json = Buffer.from(JSON.stringify(header));
  return Buffer.concat([Buffer.from(BigUint64Array.of(BigInt(json.length)).buffer), json, data]);
}

const json = (value: unknown): Buffer => Buffer.from(JSON.stringify(value));

/** The files of a SmolLM3 with one layer of random weights, as its makers would publish them. */
export function tinyCheckpoint(): Record<string, Buffer> {
  const ids = TOKENS.map((token, id) => [token, id] as const);
  return {
    [WEIGHTS]: safetensors(),
    'model.safetensors.index.json': json({ weight_map: { 'model.norm.weight': WEIGHTS } }),
    'config.json': json({
      num_hidden_layers: 1,
      max_position_embeddings: 2048,
      hidden_size: WIDTH,
      intermediate_size: INNER_WIDTH,
      num_attention_heads: HEADS,
      num_key_value_heads: 1,
      rope_theta: 5e6,
      rms_norm_eps: 1e-6,
      bos_token_id: TOKENS.indexOf('<|begin_of_text|>'),
      eos_token_id: TOKENS.indexOf('<|im_end|>'),
    }),
    'tokenizer.json': json({
      model: { vocab: Object.fromEntries(ids.slice(0, -ADDED.length)), merges: [['Ċ', 'Ċ']] },
      added_tokens: ids
        .slice(-ADDED.length)
        .map(([content, id]) => ({ id, content, special: content.startsWith('<|') })),
    }),
  };
}

/** The same model as the packer writes it. */
export async function tinyPacked(): Promise<Buffer> {
  const files = tinyCheckpoint();
  const pieces = await listPieces(SMOL_LM3, async (file, range) =>
    Buffer.from(files[file]?.subarray(range?.start, range?.end) ?? []),
  );
  return Buffer.concat(await Promise.all(pieces.map((piece) => piece.make())));
}
