import type { Bitmap } from '../core/image/bitmap';

import { withChosenFile } from './chosenFile';
import { BITMAP_SIDE, hasTooManyPixels, isTooHeavy, longSideOf, type PickedPhoto, withLongSide } from './photoRules';
import type * as Phone from './photos';

export const isPhotoAccessDenied: typeof Phone.isPhotoAccessDenied = async () => false;

// expo-image-picker's web half judges a file by its name, and reads it before its size can be checked.
export const pickPhoto: typeof Phone.pickPhoto = () =>
    withChosenFile<PickedPhoto>('image/*', async (file, url) => {
        if (isTooHeavy(file.size)) return { problem: 'tooLarge' };
        try {
            const picture = await load(url);
            if (hasTooManyPixels(picture)) return { problem: 'tooLarge' };
            // A drawing is sharp at any size, however small it says it is.
            const side = file.type === 'image/svg+xml' ? BITMAP_SIDE : Math.min(BITMAP_SIDE, longSideOf(picture));
            return { bitmap: draw(picture, side) };
        } catch {
            return { problem: 'notAPicture' };
        }
    });

const load = (src: string): Promise<HTMLImageElement> =>
    new Promise((resolve, onerror) => {
        const picture: HTMLImageElement = Object.assign(new Image(), { onload: () => resolve(picture), onerror, src });
    });

function draw(picture: HTMLImageElement, side: number): Bitmap {
    const { width, height } = withLongSide(picture, side);
    const canvas = Object.assign(document.createElement('canvas'), { width, height }).getContext('2d')!;
    canvas.imageSmoothingQuality = 'high';
    canvas.drawImage(picture, 0, 0, width, height);
    return { width, height, rgba: new Uint8Array(canvas.getImageData(0, 0, width, height).data.buffer) };
}
