import type { File } from 'expo-file-system';
import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';
import { getMediaLibraryPermissionsAsync, launchImageLibraryAsync, PermissionStatus } from 'expo-image-picker';
import UPNG from 'upng-js';

import type { Bitmap } from '../core/image/bitmap';

import { withCachedFile } from './cachedFile';
import { BITMAP_SIDE, hasTooManyPixels, isTooHeavy, longSideOf, type PickedPhoto, withLongSide } from './photoRules';

/**
 * Both systems' pickers hand over the one chosen photo without any permission, so the app never asks for the whole
 * library. Where access is refused all the same, as by Screen Time or a managed device, that is respected.
 */
export async function isPhotoAccessDenied(): Promise<boolean> {
    return (await getMediaLibraryPermissionsAsync()).status === PermissionStatus.DENIED;
}

/** Lets the user choose a photo, and gives it upright and at most `BITMAP_SIDE` a side. Null if they cancel. */
export async function pickPhoto(): Promise<PickedPhoto | null> {
    if (await isPhotoAccessDenied()) return { problem: 'denied' };
    try {
        // At any lower quality the picker compresses the photo again.
        const photo = (await launchImageLibraryAsync({ mediaTypes: 'images', quality: 1 })).assets?.[0];
        if (!photo) return null;
        return await withCachedFile<PickedPhoto>(photo.uri, async (file) =>
            isTooHeavy(file.size) || hasTooManyPixels(photo) ? { problem: 'tooLarge' } : { bitmap: await decode(file) },
        );
    } catch {
        return { problem: 'notAPicture' };
    }
}

/** The system reads the photo, whatever its format and turn, and redraws it as a small, plain PNG. */
async function decode(photo: File): Promise<Bitmap> {
    const context = ImageManipulator.manipulate(photo.uri);
    let upright: ImageRef | undefined;
    let small: ImageRef | undefined;
    try {
        upright = await context.renderAsync();
        let side = longSideOf(upright);
        // Android skips pixels when it shrinks by more than half at once, which breaks up thin lines.
        do {
            side = side > BITMAP_SIDE ? Math.max(BITMAP_SIDE, side / 2) : side;
            context.resize(withLongSide(upright, side));
        } while (side > BITMAP_SIDE);
        small = await context.renderAsync();
        const { uri } = await small.saveAsync({ format: SaveFormat.PNG });
        const png = UPNG.decode(await withCachedFile(uri, async (file) => (await file.bytes()).slice().buffer));
        return { width: png.width, height: png.height, rgba: new Uint8Array(UPNG.toRGBA8(png)[0]!) };
    } finally {
        for (const held of [context, upright, small]) held?.release();
    }
}
