import type { Bitmap } from '../core/image/bitmap';

/** A photo is opened whole before it is made smaller, at four bytes a pixel. A 64-megapixel camera's still fit. */
export const PHOTO_LIMITS = { megapixels: 65, megabytes: 100 } as const;

/** The longest side of the bitmap that a photo becomes. */
export const BITMAP_SIDE = 1024;

export type PickedPhoto = { bitmap: Bitmap } | { problem: 'denied' | 'notAPicture' | 'tooLarge' };

export type Dimensions = Pick<Bitmap, 'width' | 'height'>;

export const isTooHeavy = (bytes: number): boolean => bytes > PHOTO_LIMITS.megabytes * 1e6;

export const hasTooManyPixels = ({ width, height }: Dimensions): boolean =>
    width * height > PHOTO_LIMITS.megapixels * 1e6;

export const longSideOf = ({ width, height }: Dimensions): number => Math.max(width, height);

export function withLongSide(picture: Dimensions, side: number): Dimensions {
    const scaled = (length: number): number => Math.max(1, Math.round((length * side) / longSideOf(picture)));
    return { width: scaled(picture.width), height: scaled(picture.height) };
}
