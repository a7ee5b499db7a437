import type { Sharp } from 'sharp';
import { describe, expect, it } from 'vitest';
import { enlargeSprite, openPixels, readPixels, roundTripJpeg } from '../../../bench/sprites/enlarge';
import { generateCartoon, generatePhoto } from '../../../bench/sprites/generate-pictures';
import { generateSprite } from '../../../bench/sprites/generate-sprite';
import { paintPixels } from '../../support/painted-pixels';
import { getFacts, WHITE } from './picture-support';

describe('Automatic chooses Photo', () => {
  const transforms: Record<string, (image: Sharp) => Sharp> = {
    unchanged: (image) => image,
    desaturated: (image) => image.modulate({ saturation: 0 }),
    small: (image) => image.resize(60),
    blurred: (image) => image.blur(4),
    'inside a white border': (image) =>
      image.extend({ left: 80, right: 80, top: 120, bottom: 120, background: 'white' }),
  };

  it.each(Object.entries(transforms))('for a photo that is %s', async (_, transform) => {
    const pixels = await readPixels(transform(openPixels(generatePhoto(640, 480))));
    expect(getFacts(pixels).kind).toBe('photo');
  });

  it('for a photo with visible JPEG blocks', async () => {
    expect(getFacts(await roundTripJpeg(generatePhoto(640, 480), 20)).kind).toBe('photo');
  });
});

describe('Automatic chooses Artwork', () => {
  it.each([160, 600, 1500])('for a cartoon of %i pixels', (side) => {
    expect(getFacts(generateCartoon(side, side / 80)).kind).toBe('artwork');
  });

  it('for a cartoon saved as JPEG', async () => {
    expect(getFacts(await roundTripJpeg(generateCartoon(300, 4), 70)).kind).toBe('artwork');
  });

  it('for a flag whose stripes lie on a grid', () => {
    const flag = paintPixels(640, 400, (x, y) =>
      Math.floor(x / 80) === 2 || Math.floor(y / 80) === 2 ? WHITE : [190, 10, 40],
    );
    expect(getFacts(flag).kind).toBe('artwork');
  });

  it('for flat pastel shapes with little contrast', () => {
    const disc = paintPixels(600, 600, (x, y) =>
      Math.hypot(x - 300, y - 300) < 380 ? [250, 205, 215] : [250, 232, 225],
    );
    expect(getFacts(disc).kind).toBe('artwork');
  });
});

describe('Automatic chooses Pixel art', () => {
  it.each([8, 32, 64, 128])('for a character of %i pixels', (side) => {
    const sprite = generateSprite({ width: side, height: side, seed: side, kind: 'character' });
    expect(getFacts(sprite)).toMatchObject({ kind: 'pixel-art', grid: { columns: side, rows: side } });
  });

  it.each([1, 5.5])('for an opaque scene with ordered dithering at %d×', async (factor) => {
    const scene = generateSprite({ width: 96, height: 70, seed: 8, kind: 'scene' });
    expect(getFacts(await enlargeSprite(scene, { factor, kernel: 'cubic' })).kind).toBe('pixel-art');
  });
});
