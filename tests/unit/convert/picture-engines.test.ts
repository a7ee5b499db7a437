import { beforeAll, describe, expect, it } from 'vitest';
import { enlargeSprite, roundTripJpeg } from '../../../bench/sprites/enlarge';
import { generateCartoon, generatePhoto } from '../../../bench/sprites/generate-pictures';
import { generateSprite } from '../../../bench/sprites/generate-sprite';
import {
  bundleScript,
  HAS_HERMES,
  runInChromium,
  runOnHermes,
  runOnNode,
} from '../../../scripts/node/engines';

describe('loadPicture and convert', () => {
  let script: string;
  let expected: unknown;

  beforeAll(async () => {
    const sprite = generateSprite({ width: 24, height: 20, seed: 2, kind: 'character' });
    const pictures = [
      generatePhoto(240, 180),
      await roundTripJpeg(generateCartoon(220, 2), 75),
      await enlargeSprite(sprite, { factor: 6.4, kernel: 'cubic', jpegQuality: 80, hasBorder: true }),
    ];
    const input = pictures.map((pixels) => ({ ...pixels, data: [...pixels.data] }));
    script = bundleScript('tests/unit/convert/picture-engine-entry.ts', input);
    expected = runOnNode(script);
  });

  it.runIf(HAS_HERMES)('give the same results on Hermes as on Node', () => {
    expect(runOnHermes(script)).toEqual(expected);
  });

  it('give the same results in Chromium as on Node', async () => {
    expect(await runInChromium(script)).toEqual(expected);
  });
});
