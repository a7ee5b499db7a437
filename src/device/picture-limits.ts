/** Larger pictures are shrunk to this on load. */
export const MAX_PICTURE_SIDE = 4096;

/** Above the 200 megapixels of the largest phone cameras. */
export const MAX_PICTURE_PIXELS = 250_000_000;

export const MAX_PICTURE_BYTES = 200_000_000;
