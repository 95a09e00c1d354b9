import { GGMLQuantizationType } from '@huggingface/gguf';

/** How GGUF stores a tensor's values: in blocks of `blockValues` that take `blockBytes` each. */
export interface Encoding {
  type: GGMLQuantizationType;
  blockValues: number;
  blockBytes: number;
  writeBlock(values: Float32Array, from: number, out: Buffer, at: number): void;
}

const BLOCK = 32;
const SMALLEST_HALF_EXPONENT = -14;
const { fround } = Math;
const scratch = new DataView(new ArrayBuffer(4));

/** The bits of the nearest 16-bit float, ties to even. Node 20 has no `Float16Array`. */
export function toHalf(value: number): number {
  scratch.setFloat32(0, value);
  const bits = scratch.getUint32(0);
  const exponent = Math.max(((bits >>> 23) & 0xff) - 127, SMALLEST_HALF_EXPONENT);
  const exact = Math.abs(value) * 2 ** (10 - exponent);
  const steps = exact % 1 === 0.5 ? 2 * Math.round(exact / 2) : Math.round(exact);
  return ((bits >>> 16) & 0x8000) | (((exponent - SMALLEST_HALF_EXPONENT) << 10) + steps);
}

/** The block's first value of the greatest magnitude, with its sign. */
function extreme(values: Float32Array, from: number): number {
  let found = 0;
  for (let n = from; n < from + BLOCK; n++) {
    const value = values[n] as number;
    if (Math.abs(value) > Math.abs(found)) found = value;
  }
  return found;
}

/** Writes the block's scale, and gives the factor that turns a value into steps of it. */
function writeScale(scale: number, out: Buffer, at: number): number {
  out.writeUInt16LE(toHalf(scale), at);
  return scale === 0 ? 0 : fround(1 / scale);
}

export const F32: Encoding = {
  type: GGMLQuantizationType.F32,
  blockValues: 1,
  blockBytes: 4,
  writeBlock: (values, from, out, at) => out.writeFloatLE(values[from] as number, at),
};

// Both round to 32 bits at each step, as llama.cpp's own quantiser does.
export const Q8_0: Encoding = {
  type: GGMLQuantizationType.Q8_0,
  blockValues: BLOCK,
  blockBytes: 2 + BLOCK,
  writeBlock(values, from, out, at) {
    const factor = writeScale(fround(Math.abs(extreme(values, from)) / 127), out, at);
    for (let n = 0; n < BLOCK; n++) {
      const steps = fround((values[from + n] as number) * factor);
      out[at + 2 + n] = Math.sign(steps) * Math.round(Math.abs(steps));
    }
  },
};

export const Q4_0: Encoding = {
  type: GGMLQuantizationType.Q4_0,
  blockValues: BLOCK,
  blockBytes: 2 + BLOCK / 2,
  writeBlock(values, from, out, at) {
    const factor = writeScale(extreme(values, from) / -8, out, at);
    for (let n = 0; n < BLOCK / 2; n++) {
      const low = fround(fround((values[from + n] as number) * factor) + 8.5);
      const high = fround(fround((values[from + n + BLOCK / 2] as number) * factor) + 8.5);
      out[at + 2 + n] = Math.min(15, low | 0) | (Math.min(15, high | 0) << 4);
    }
  },
};

export function encodedBytes({ blockValues, blockBytes }: Encoding, values: number): number {
  return (values / blockValues) * blockBytes;
}

export function encode(encoding: Encoding, values: Float32Array): Buffer {
  const { blockValues, blockBytes, writeBlock } = encoding;
  const out = Buffer.allocUnsafe(encodedBytes(encoding, values.length));
  for (let from = 0, at = 0; from < values.length; from += blockValues, at += blockBytes) {
    writeBlock(values, from, out, at);
  }
  return out;
}
