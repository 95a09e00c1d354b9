import { EXHIBIT_LIMITS } from '@couple-verdict/contract';
import { PHONE_WIDTH, type Picture } from './picture';

/** Of a scrolling screenshot, at `PHONE_WIDTH`. */
const TALLEST = 12_000;

export type ImageProblem = 'unreadableImage' | 'imageTooLarge';

async function loadSharp(): Promise<(typeof import('sharp'))['default']> {
  const { default: sharp } = await import('sharp');
  // Its cache would keep users' pictures in memory, and its other decoders have no business here.
  sharp.cache(false);
  sharp.block({ operation: ['VipsForeignLoad'] });
  sharp.unblock({
    operation: ['Png', 'Jpeg', 'Webp'].map((format) => `VipsForeignLoad${format}Buffer`),
  });
  return sharp;
}

/** Goes by the file's header, and decodes no pixel. */
export async function problemWith(image: Uint8Array): Promise<ImageProblem | null> {
  if (image.length > EXHIBIT_LIMITS.screenshotBytes) return 'imageTooLarge';
  const sharp = await loadSharp();
  try {
    const { width, height } = await sharp(image, { limitInputPixels: false }).metadata();
    return width * height > EXHIBIT_LIMITS.screenshotPixels ? 'imageTooLarge' : null;
  } catch {
    return 'unreadableImage';
  }
}

/** Null for a damaged file. */
export async function decode(file: Uint8Array): Promise<Picture | null> {
  const sharp = await loadSharp();
  try {
    const image = sharp(file, {
      autoOrient: true,
      limitInputPixels: EXHIBIT_LIMITS.screenshotPixels,
    });
    const { width, height } = (await image.metadata()).autoOrient;
    // A computer's window holds far smaller text for its width than a phone does.
    const isWindow = width > Math.max(height, 1.4 * PHONE_WIDTH);
    const { data, info } = await image
      .flatten({ background: 'white' })
      .resize(isWindow ? 2 * PHONE_WIDTH : PHONE_WIDTH, TALLEST, { fit: 'inside' })
      .toColourspace('srgb')
      .raw()
      .toBuffer({ resolveWithObject: true });
    return { width: info.width, height: info.height, rgb: data };
  } catch {
    return null;
  }
}
