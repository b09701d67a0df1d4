import type { Bitmap } from './bitmap';

/** A part of a bitmap, in its pixels and fractions of them. */
interface Region {
    left: number;
    top: number;
    width: number;
    height: number;
}

const tables = new WeakMap<Bitmap, Float64Array>();

/**
 * For each pixel corner, the sums of alpha-weighted red, green and blue, and of alpha, over all that is above and to
 * its left. It is made once for a bitmap, so that each later crop costs only as much as the pixels that come out.
 */
function summedAreas(bitmap: Bitmap): Float64Array {
    const known = tables.get(bitmap);
    if (known) return known;
    const { width, height, rgba } = bitmap;
    const stride = (width + 1) * 4;
    const sums = new Float64Array(stride * (height + 1));
    for (let y = 0, from = 0; y < height; y++) {
        let [red, green, blue, alpha] = [0, 0, 0, 0];
        for (let x = 0, to = (y + 1) * stride + 4; x < width; x++, from += 4, to += 4) {
            const weight = rgba[from + 3]!;
            sums[to] = sums[to - stride]! + (red += rgba[from]! * weight);
            sums[to + 1] = sums[to + 1 - stride]! + (green += rgba[from + 1]! * weight);
            sums[to + 2] = sums[to + 2 - stride]! + (blue += rgba[from + 2]! * weight);
            sums[to + 3] = sums[to + 3 - stride]! + (alpha += weight);
        }
    }
    tables.set(bitmap, sums);
    return sums;
}

/** The summed areas at each corner of a grid of `columns` by `rows` cells laid over the region. */
function sumsAtCorners(bitmap: Bitmap, region: Region, columns: number, rows: number): Float64Array {
    const sums = summedAreas(bitmap);
    const stride = (bitmap.width + 1) * 4;
    const corners = new Float64Array((columns + 1) * (rows + 1) * 4);
    for (let row = 0, to = 0; row <= rows; row++) {
        const y = Math.max(0, region.top + (row * region.height) / rows);
        const wholeY = Math.min(Math.floor(y), bitmap.height - 1);
        for (let column = 0; column <= columns; column++) {
            const x = Math.max(0, region.left + (column * region.width) / columns);
            const wholeX = Math.min(Math.floor(x), bitmap.width - 1);
            for (let at = wholeY * stride + wholeX * 4, end = at + 4; at < end; at++) {
                const above = sums[at]! + (sums[at + 4]! - sums[at]!) * (x - wholeX);
                const below = sums[at + stride]! + (sums[at + stride + 4]! - sums[at + stride]!) * (x - wholeX);
                corners[to++] = above + (below - above) * (y - wholeY);
            }
        }
    }
    return corners;
}

/**
 * The region at a new size. Each pixel is the average of the area that it covers, weighted by alpha, so that the
 * colour hidden under see-through pixels never tints an edge. A fully see-through pixel comes out as four zeros.
 */
export function resample(bitmap: Bitmap, region: Region, width: number, height: number): Bitmap {
    const corners = sumsAtCorners(bitmap, region, width, height);
    const stride = (width + 1) * 4;
    const cellSum = (at: number): number =>
        corners[at + stride + 4]! - corners[at + stride]! - corners[at + 4]! + corners[at]!;
    const cellArea = (region.width / width) * (region.height / height);
    const rgba = new Uint8Array(width * height * 4);
    for (let y = 0, to = 0; y < height; y++) {
        for (let x = 0, at = y * stride; x < width; x++, at += 4, to += 4) {
            const weight = cellSum(at + 3);
            rgba[to + 3] = Math.round(weight / cellArea);
            if (rgba[to + 3] === 0) continue;
            rgba[to] = Math.round(cellSum(at) / weight);
            rgba[to + 1] = Math.round(cellSum(at + 1) / weight);
            rgba[to + 2] = Math.round(cellSum(at + 2) / weight);
        }
    }
    return { width, height, rgba };
}
