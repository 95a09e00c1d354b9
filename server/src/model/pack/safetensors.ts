import type { ReadFile } from './hub';

export interface SourceTensor {
  shape: number[];
  bytesPerValue: number;
  /** Fetches `count` values, starting at value number `first`. */
  read(first: number, count: number): Promise<Float32Array>;
}

type Header = Record<string, { dtype: string; shape: number[]; data_offsets: [number, number] }>;

const LENGTH_BYTES = 8;

/** A bfloat16 is the upper half of a 32-bit float. */
function widenBrainFloats(bytes: Buffer): Float32Array {
  const halves = new Uint16Array(bytes.buffer, bytes.byteOffset, bytes.length / 2);
  const bits = new Uint32Array(halves.length);
  for (let n = 0; n < halves.length; n++) bits[n] = (halves[n] as number) << 16;
  return new Float32Array(bits.buffer);
}

const FORMATS: Record<string, { bytes: number; decode(bytes: Buffer): Float32Array }> = {
  BF16: { bytes: 2, decode: widenBrainFloats },
  F32: { bytes: 4, decode: (bytes) => new Float32Array(new Uint8Array(bytes).buffer) },
};

/** The tensors of remote safetensors files, by name. Only the files' headers are fetched. */
export async function listTensors(
  readFile: ReadFile,
  files: string[],
): Promise<Map<string, SourceTensor>> {
  const tensors = new Map<string, SourceTensor>();
  for (const file of files) {
    const length = await readFile(file, { start: 0, end: LENGTH_BYTES });
    const dataStart = LENGTH_BYTES + Number(length.readBigUInt64LE());
    const json = await readFile(file, { start: LENGTH_BYTES, end: dataStart });
    const header = JSON.parse(json.toString()) as Header;
    for (const [name, { dtype, shape, data_offsets: offsets }] of Object.entries(header)) {
      const format = FORMATS[dtype];
      if (!format) continue;
      tensors.set(name, {
        shape,
        bytesPerValue: format.bytes,
        async read(first, count) {
          const start = dataStart + offsets[0] + first * format.bytes;
          return format.decode(await readFile(file, { start, end: start + count * format.bytes }));
        },
      });
    }
  }
  return tensors;
}
