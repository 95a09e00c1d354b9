import { createHash } from 'node:crypto';

const WIDTH = 32;
const ALIGNMENT = 32;
const TYPE = { uint32: 4, int32: 5, float32: 6, string: 8, array: 9 };
const KIND = { normal: 1, unknown: 2, control: 3, userDefined: 4, byte: 6 };
const CHAT_TEMPLATE =
  "{% for m in messages %}{{ '<|im_start|>' + m.role + '\n' + m.content + '<|im_end|>\n' }}{% endfor %}";

export const TINY_CONTEXT = 2048;

const byteTokens = (from: number): [string, number][] =>
  Array.from({ length: 128 }, (_, n) => [
    `<0x${(from + n).toString(16).padStart(2, '0').toUpperCase()}>`,
    KIND.byte,
  ]);
const SPOKEN: [string, number][] = [...byteTokens(0), ['▁', KIND.normal]];
const VOCABULARY: [string, number][] = [
  ...SPOKEN,
  ...byteTokens(128),
  ['<unk>', KIND.unknown],
  ['<s>', KIND.control],
  ['<|im_start|>', KIND.control],
  ['<|im_end|>', KIND.control],
  ['<think>', KIND.userDefined],
];

const join = (...parts: Buffer[]): Buffer => Buffer.concat(parts);
const u32 = (value: number): Buffer => Buffer.from(Uint32Array.of(value).buffer);
const u64 = (value: number): Buffer => join(u32(value), u32(0));
const f32 = (value: number): Buffer => Buffer.from(Float32Array.of(value).buffer);
const text = (value: string): Buffer => join(u64(Buffer.byteLength(value)), Buffer.from(value));
const count = (value: number): Buffer => join(u32(TYPE.uint32), u32(value));
const word = (value: string): Buffer => join(u32(TYPE.string), text(value));
const list = (type: number, items: Buffer[]): Buffer =>
  join(u32(TYPE.array), u32(type), u64(items.length), ...items);
const tokenId = (token: string): Buffer => count(VOCABULARY.findIndex(([name]) => name === token));

/** Repeatable noise. Rows past the ASCII tokens are zero, so that the model writes ASCII. */
function weights(name: string, rows: number): Buffer {
  const noise = createHash('shake128', { outputLength: rows * WIDTH })
    .update(name)
    .digest();
  const values = Float32Array.from(noise, (byte, at) =>
    at < SPOKEN.length * WIDTH ? byte / 128 - 1 : 0,
  );
  return Buffer.from(values.buffer);
}

/** A one-layer model of random weights. It talks nonsense, but runs the real engine with no download. */
export function tinyGguf(): Buffer {
  const metadata = Object.entries({
    'general.architecture': word('llama'),
    'llama.context_length': count(TINY_CONTEXT),
    'llama.embedding_length': count(WIDTH),
    'llama.feed_forward_length': count(WIDTH),
    'llama.block_count': count(1),
    'llama.attention.head_count': count(1),
    'llama.attention.layer_norm_rms_epsilon': join(u32(TYPE.float32), f32(1e-5)),
    'tokenizer.chat_template': word(CHAT_TEMPLATE),
    'tokenizer.ggml.model': word('llama'),
    'tokenizer.ggml.tokens': list(
      TYPE.string,
      VOCABULARY.map(([token]) => text(token)),
    ),
    'tokenizer.ggml.token_type': list(
      TYPE.int32,
      VOCABULARY.map(([, kind]) => u32(kind)),
    ),
    'tokenizer.ggml.unknown_token_id': tokenId('<unk>'),
    'tokenizer.ggml.bos_token_id': tokenId('<s>'),
    'tokenizer.ggml.eos_token_id': tokenId('<|im_end|>'),
  });
  const layer = ['attn_q', 'attn_k', 'attn_v', 'attn_output', 'ffn_gate', 'ffn_up', 'ffn_down'];
  const tensors = [
    ...['token_embd', 'output'].map((name) => ({ name, rows: VOCABULARY.length })),
    ...['output_norm', 'blk.0.attn_norm', 'blk.0.ffn_norm'].map((name) => ({ name, rows: 1 })),
    ...layer.map((name) => ({ name: `blk.0.${name}`, rows: WIDTH })),
  ];

  let header = join(Buffer.from('GGUF'), u32(3), u64(tensors.length), u64(metadata.length));
  let data = join();
  for (const [key, value] of metadata) header = join(header, text(key), value);
  for (const { name, rows } of tensors) {
    const shape = join(u32(2), u64(WIDTH), u64(rows));
    header = join(header, text(`${name}.weight`), shape, u32(0), u64(data.length));
    data = join(data, weights(name, rows));
  }
  return join(header, Buffer.alloc(-header.length & (ALIGNMENT - 1)), data);
}
