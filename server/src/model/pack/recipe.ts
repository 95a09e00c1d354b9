import type { Encoding } from './encodings';
import type { Metadata } from './ggufHeader';

export interface TensorPlan {
  /** Its name in the makers' safetensors files. */
  from: string;
  /** Its name in llama.cpp. */
  to: string;
  encoding: Encoding;
  /** Moves values within the tensor, which is then held in memory whole. */
  rearrange?: (values: Float32Array) => Float32Array;
}

interface Plan {
  metadata: Metadata;
  /** The repository's safetensors files. */
  weightFiles: string[];
  tensors: TensorPlan[];
}

/** How one model's files on the hub become a GGUF file. */
export interface Recipe {
  repository: string;
  /** The packed file's name in the cache. */
  fileName: string;
  /** Of the packed file. Mirrors number revisions differently, so the content is what is pinned. */
  sha256: string;
  plan(readJson: (file: string) => Promise<unknown>): Promise<Plan>;
}
