/** Three bytes a pixel, row by row. */
export interface Picture {
  width: number;
  height: number;
  rgb: Uint8Array;
}

/** `right` and `bottom` lie just outside. */
export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** Every phone's screenshot is brought to this width, so sizes in pixels mean the same on all. */
export const PHONE_WIDTH = 1080;
/** About the height of a line of a message, at that width. */
export const LINE_HEIGHT = 42;

export const widthOf = ({ left, right }: Box): number => right - left;
export const heightOf = ({ top, bottom }: Box): number => bottom - top;

/** Zero outside the list, where a typed array gives undefined. */
export const at = (values: ArrayLike<number>, index: number): number => values[index] ?? 0;

export function quantile(values: number[], share: number): number {
  const sorted = values.toSorted((one, other) => one - other);
  return at(sorted, Math.floor(share * (sorted.length - 1)));
}
