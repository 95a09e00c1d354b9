/** The bytes from `start` up to, and not including, `end`. */
export interface ByteRange {
  start: number;
  end: number;
}

export type ReadFile = (file: string, range?: ByteRange) => Promise<Buffer>;

export function hubReader(repository: string): ReadFile {
  return async (file, range) => {
    const response = await fetch(`https://huggingface.co/${repository}/resolve/main/${file}`, {
      headers: range ? { range: `bytes=${range.start}-${range.end - 1}` } : {},
    });
    if (response.status !== (range ? 206 : 200)) throw new Error(`HTTP ${response.status}`);
    return Buffer.from(await response.arrayBuffer());
  };
}
