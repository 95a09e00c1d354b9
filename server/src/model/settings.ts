export interface ModelSettings {
  /** An `hf:` address or a GGUF file; with `baseUrl`, that server's name for the model. */
  model?: string;
  baseUrl?: string;
  apiKey?: string;
  threads?: number;
  concurrency?: number;
}

/** Prints a line for whoever runs the server. */
export type Terminal = (line: string) => void;

export const DEFAULT_MODEL = 'hf:HuggingFaceTB/SmolLM3-3B';
/** Runs beside the default model, which alone misses too many disclosures. */
export const EMBEDDING_MODEL = 'hf:intfloat/multilingual-e5-base';

/** Holds two of the longest Korean statements, with the instructions, the record and the reply. */
export const CONTEXT_TOKENS = 12_288;

/** Anyone can read a model's name, so it holds no folder of the server's and no signed query. */
export function publicName(model: string): string {
  return /([^/\\]+)\.gguf\b/i.exec(model)?.[1] ?? model.replace(/^hf:|^(?:[/.]|\w:).*[/\\]/, '');
}
