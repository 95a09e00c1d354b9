import { encode, encodedBytes } from './encodings';
import { aligned, ggufHeader, valueCount } from './ggufHeader';
import type { ReadFile } from './hub';
import type { Recipe, TensorPlan } from './recipe';
import { listTensors, type SourceTensor } from './safetensors';

/** A stretch of the packed file that can be made on its own. */
export interface Piece {
  bytes: number;
  /** How much is fetched to make it. */
  sourceBytes: number;
  make(): Promise<Buffer>;
}

/** Bounds the memory: 16 MB as 32-bit floats. */
const PIECE_VALUES = 2 ** 22;

function tensorPieces({ encoding, rearrange }: TensorPlan, source: SourceTensor): Piece[] {
  const total = valueCount(source.shape);
  const step = rearrange ? total : PIECE_VALUES;
  return Array.from({ length: Math.ceil(total / step) }, (_, index) => {
    const count = Math.min(step, total - index * step);
    const bytes = aligned(encodedBytes(encoding, count));
    return {
      bytes,
      sourceBytes: count * source.bytesPerValue,
      async make() {
        const values = await source.read(index * step, count);
        return Buffer.concat([encode(encoding, rearrange?.(values) ?? values)], bytes);
      },
    };
  });
}

/** The packed file from first byte to last. No weights are fetched until a piece is made. */
export async function listPieces(recipe: Recipe, readFile: ReadFile): Promise<Piece[]> {
  const plan = await recipe.plan(async (file) => JSON.parse((await readFile(file)).toString()));
  const sources = await listTensors(readFile, plan.weightFiles);
  const tensors = plan.tensors.map((tensor) => {
    const source = sources.get(tensor.from);
    if (!source) throw new Error(`The hub's files lack the tensor ${tensor.from}`);
    return { ...tensor, source, name: tensor.to, shape: source.shape };
  });
  const header = ggufHeader(plan.metadata, tensors);
  return [
    { bytes: header.length, sourceBytes: 0, make: () => Promise.resolve(header) },
    ...tensors.flatMap((tensor) => tensorPieces(tensor, tensor.source)),
  ];
}
