/** Larger pictures are shrunk to this on load. */
export const MAX_PICTURE_SIDE = 4096;

/** Above the 200 megapixels of the largest phone cameras. */
export const MAX_PICTURE_PIXELS = 250_000_000;

export const MAX_PICTURE_BYTES = 200_000_000;

/** Call it with what the file's header says, before decoding. */
export function refuseOversizedPicture(fileBytes: number, pixelCount: number): void {
  if (fileBytes > MAX_PICTURE_BYTES)
    throw new Error(`The file is over the limit of ${MAX_PICTURE_BYTES / 1e6} MB. Save a smaller copy.`);
  if (pixelCount > MAX_PICTURE_PIXELS)
    throw new Error(`It is over the limit of ${MAX_PICTURE_PIXELS / 1e6} megapixels. Save a smaller copy.`);
}
