import { GGMLFileQuantizationType, GGUFValueType } from '@huggingface/gguf';
import { F32, Q4_0, Q8_0 } from './encodings';
import { entry, type Metadata } from './ggufHeader';
import type { Recipe, TensorPlan } from './recipe';

interface Config {
  num_hidden_layers: number;
  max_position_embeddings: number;
  hidden_size: number;
  intermediate_size: number;
  num_attention_heads: number;
  num_key_value_heads: number;
  rope_theta: number;
  rms_norm_eps: number;
  bos_token_id: number;
  eos_token_id: number;
}

interface Tokenizer {
  model: { vocab: Record<string, number>; merges: [string, string][] };
  added_tokens: { id: number; content: string; special: boolean }[];
}

const TOKEN_KIND = { normal: 1, control: 3, userDefined: 4 };

/** For other programs that open the file. The makers' template adds today's date and thinking. */
const CHAT_TEMPLATE = String.raw`{%- for message in messages -%}
{{- '<|im_start|>' + message.role + '\n' -}}
{%- if message.role == 'assistant' -%}{{- '<think>\n\n</think>\n' -}}{%- endif -%}
{{- message.content + '<|im_end|>\n' -}}
{%- endfor -%}
{%- if add_generation_prompt -%}{{- '<|im_start|>assistant\n<think>\n\n</think>\n' -}}{%- endif -%}`;

function modelMetadata(config: Config): Metadata {
  return {
    'general.architecture': entry.text('smollm3'),
    'general.name': entry.text('SmolLM3-3B'),
    'general.license': entry.text('apache-2.0'),
    'general.file_type': entry.count(GGMLFileQuantizationType.Q4_0),
    'general.quantization_version': entry.count(2),
    'smollm3.block_count': entry.count(config.num_hidden_layers),
    'smollm3.context_length': entry.count(config.max_position_embeddings),
    'smollm3.embedding_length': entry.count(config.hidden_size),
    'smollm3.feed_forward_length': entry.count(config.intermediate_size),
    'smollm3.attention.head_count': entry.count(config.num_attention_heads),
    'smollm3.attention.head_count_kv': entry.count(config.num_key_value_heads),
    'smollm3.attention.layer_norm_rms_epsilon': entry.real(config.rms_norm_eps),
    'smollm3.rope.freq_base': entry.real(config.rope_theta),
    'smollm3.rope.dimension_count': entry.count(config.hidden_size / config.num_attention_heads),
  };
}

function tokenizerMetadata({ model, added_tokens: added }: Tokenizer, config: Config): Metadata {
  const tokens: string[] = [];
  for (const [token, id] of Object.entries(model.vocab)) tokens[id] = token;
  const kinds = tokens.map(() => TOKEN_KIND.normal);
  for (const { id, content, special } of added) {
    tokens[id] = content;
    kinds[id] = special ? TOKEN_KIND.control : TOKEN_KIND.userDefined;
  }
  const merges = model.merges.map((pair) => pair.join(' '));
  return {
    'tokenizer.ggml.model': entry.text('gpt2'),
    'tokenizer.ggml.pre': entry.text('smaug-bpe'),
    'tokenizer.ggml.tokens': entry.list(GGUFValueType.STRING, tokens),
    'tokenizer.ggml.token_type': entry.list(GGUFValueType.INT32, kinds),
    'tokenizer.ggml.merges': entry.list(GGUFValueType.STRING, merges),
    'tokenizer.ggml.bos_token_id': entry.count(config.bos_token_id),
    'tokenizer.ggml.eos_token_id': entry.count(config.eos_token_id),
    'tokenizer.ggml.add_bos_token': entry.flag(false),
    'tokenizer.chat_template': entry.text(CHAT_TEMPLATE),
  };
}

/** The makers rotate a head's first half against its second; llama.cpp rotates neighbouring rows. */
function interleaveHalves(values: Float32Array, headRows: number, width: number): Float32Array {
  const moved = new Float32Array(values.length);
  for (let row = 0; row < values.length / width; row++) {
    const inHead = row % headRows;
    const source = row - inHead + (inHead >> 1) + (inHead % 2) * (headRows / 2);
    moved.set(values.subarray(source * width, (source + 1) * width), row * width);
  }
  return moved;
}

function layerTensors(config: Config, layer: number): TensorPlan[] {
  const { hidden_size: width, num_attention_heads: heads } = config;
  const rearrange = (values: Float32Array): Float32Array =>
    interleaveHalves(values, width / heads, width);
  return [
    { from: 'input_layernorm', to: 'attn_norm', encoding: F32 },
    { from: 'self_attn.q_proj', to: 'attn_q', encoding: Q4_0, rearrange },
    { from: 'self_attn.k_proj', to: 'attn_k', encoding: Q4_0, rearrange },
    { from: 'self_attn.v_proj', to: 'attn_v', encoding: Q4_0 },
    { from: 'self_attn.o_proj', to: 'attn_output', encoding: Q4_0 },
    { from: 'post_attention_layernorm', to: 'ffn_norm', encoding: F32 },
    { from: 'mlp.gate_proj', to: 'ffn_gate', encoding: Q4_0 },
    { from: 'mlp.up_proj', to: 'ffn_up', encoding: Q4_0 },
    { from: 'mlp.down_proj', to: 'ffn_down', encoding: Q4_0 },
  ].map((tensor) => ({
    ...tensor,
    from: `model.layers.${layer}.${tensor.from}.weight`,
    to: `blk.${layer}.${tensor.to}.weight`,
  }));
}

export const SMOL_LM3: Recipe = {
  repository: 'HuggingFaceTB/SmolLM3-3B',
  fileName: 'SmolLM3-3B-Q4_0.gguf',
  sha256: 'e2fa67585cd8f2abca71b34f1e901ee2b6fe2ae51dfdfc6081b20ac7108e4dab',
  async plan(readJson) {
    const config = (await readJson('config.json')) as Config;
    const tokenizer = (await readJson('tokenizer.json')) as Tokenizer;
    const index = (await readJson('model.safetensors.index.json')) as {
      weight_map: Record<string, string>;
    };
    const layers = Array.from({ length: config.num_hidden_layers }, (_, layer) => layer);
    return {
      metadata: { ...modelMetadata(config), ...tokenizerMetadata(tokenizer, config) },
      weightFiles: [...new Set(Object.values(index.weight_map))],
      tensors: [
        // The embeddings are the output layer too, so they keep more precision.
        { from: 'model.embed_tokens.weight', to: 'token_embd.weight', encoding: Q8_0 },
        ...layers.flatMap((layer) => layerTensors(config, layer)),
        { from: 'model.norm.weight', to: 'output_norm.weight', encoding: F32 },
      ],
    };
  },
};
