/** A picture at full colour: four bytes for each pixel, row by row from the top left, not premultiplied by alpha. */
export interface Bitmap {
    width: number;
    height: number;
    rgba: Uint8Array;
}
