/** In a browser both pickers hand over the `File` itself. */
interface Asset {
  file: File;
}

export async function takeBytes({ file }: Asset): Promise<Uint8Array> {
  return new Uint8Array(await file.arrayBuffer());
}

export function formPartOf({ file }: Asset): Blob {
  return file;
}
