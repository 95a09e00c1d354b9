import { GGUFValueType } from '@huggingface/gguf';
import { F32, Q8_0 } from './encodings';
import { entry, type Metadata } from './ggufHeader';
import type { Recipe, TensorPlan } from './recipe';

interface Config {
  num_hidden_layers: number;
  max_position_embeddings: number;
  hidden_size: number;
  intermediate_size: number;
  num_attention_heads: number;
  layer_norm_eps: number;
}

interface Tokenizer {
  normalizer: { precompiled_charsmap: string };
  model: { vocab: [piece: string, score: number][] };
}

const TOKEN_ID = { start: 0, padding: 1, end: 2, unknown: 3 };
const TOKEN_KIND = { normal: 1, unknown: 2, control: 3 };
const MEAN_POOLING = 1;
/** The makers count positions from 2, and llama.cpp from 0. */
const FIRST_POSITION = 2;

function modelMetadata(config: Config): Metadata {
  return {
    'general.architecture': entry.text('bert'),
    'general.name': entry.text('multilingual-e5-base'),
    'general.license': entry.text('mit'),
    'bert.block_count': entry.count(config.num_hidden_layers),
    'bert.context_length': entry.count(config.max_position_embeddings),
    'bert.embedding_length': entry.count(config.hidden_size),
    'bert.feed_forward_length': entry.count(config.intermediate_size),
    'bert.attention.head_count': entry.count(config.num_attention_heads),
    'bert.attention.layer_norm_epsilon': entry.real(config.layer_norm_eps),
    'bert.attention.causal': entry.flag(false),
    'bert.pooling_type': entry.count(MEAN_POOLING),
  };
}

function tokenizerMetadata({ normalizer, model: { vocab } }: Tokenizer): Metadata {
  const pieces = vocab.map(([piece]) => piece);
  const scores = vocab.map(([, score]) => score);
  const kinds = vocab.map((_piece, id) => {
    if (id === TOKEN_ID.unknown) return TOKEN_KIND.unknown;
    return id < TOKEN_ID.unknown ? TOKEN_KIND.control : TOKEN_KIND.normal;
  });
  // llama.cpp takes these bytes signed or unsigned, and the library cannot write them unsigned.
  const characterMap = [...Int8Array.from(Buffer.from(normalizer.precompiled_charsmap, 'base64'))];
  return {
    'tokenizer.ggml.model': entry.text('t5'),
    'tokenizer.ggml.tokens': entry.list(GGUFValueType.STRING, pieces),
    'tokenizer.ggml.scores': entry.list(GGUFValueType.FLOAT32, scores),
    'tokenizer.ggml.token_type': entry.list(GGUFValueType.INT32, kinds),
    'tokenizer.ggml.token_type_count': entry.count(1),
    'tokenizer.ggml.precompiled_charsmap': entry.list(GGUFValueType.INT8, characterMap),
    'tokenizer.ggml.add_space_prefix': entry.flag(true),
    'tokenizer.ggml.remove_extra_whitespaces': entry.flag(true),
    'tokenizer.ggml.bos_token_id': entry.count(TOKEN_ID.start),
    'tokenizer.ggml.padding_token_id': entry.count(TOKEN_ID.padding),
    'tokenizer.ggml.eos_token_id': entry.count(TOKEN_ID.end),
    'tokenizer.ggml.unknown_token_id': entry.count(TOKEN_ID.unknown),
  };
}

function withBias(from: string, to: string): TensorPlan[] {
  return [
    { from: `${from}.weight`, to: `${to}.weight`, encoding: to.endsWith('norm') ? F32 : Q8_0 },
    { from: `${from}.bias`, to: `${to}.bias`, encoding: F32 },
  ];
}

function layerTensors(layer: number): TensorPlan[] {
  return Object.entries({
    'attention.self.query': 'attn_q',
    'attention.self.key': 'attn_k',
    'attention.self.value': 'attn_v',
    'attention.output.dense': 'attn_output',
    'attention.output.LayerNorm': 'attn_output_norm',
    'intermediate.dense': 'ffn_up',
    'output.dense': 'ffn_down',
    'output.LayerNorm': 'layer_output_norm',
  }).flatMap(([from, to]) => withBias(`encoder.layer.${layer}.${from}`, `blk.${layer}.${to}`));
}

export const E5: Recipe = {
  repository: 'intfloat/multilingual-e5-base',
  fileName: 'multilingual-e5-base-Q8_0.gguf',
  sha256: '9ccf168a3f0eb96296bef63c5a984d8c7fb3c03822587f89b487bf86f191b761',
  async plan(readJson) {
    const config = (await readJson('config.json')) as Config;
    const tokenizer = (await readJson('tokenizer.json')) as Tokenizer;
    const layers = Array.from({ length: config.num_hidden_layers }, (_, layer) => layer);
    const table = (from: string, to: string, encoding = F32): TensorPlan => ({
      from: `embeddings.${from}_embeddings.weight`,
      to: `${to}.weight`,
      encoding,
    });
    return {
      metadata: { ...modelMetadata(config), ...tokenizerMetadata(tokenizer) },
      weightFiles: ['model.safetensors'],
      tensors: [
        table('word', 'token_embd', Q8_0),
        {
          ...table('position', 'position_embd'),
          rearrange: (values) => values.copyWithin(0, FIRST_POSITION * config.hidden_size),
        },
        table('token_type', 'token_types'),
        ...withBias('embeddings.LayerNorm', 'token_embd_norm'),
        ...layers.flatMap(layerTensors),
      ],
    };
  },
};
