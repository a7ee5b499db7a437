import { differenceCiede2000 } from 'culori';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { buildHistogram, EXACT_BIN_MASK } from '../../../../src/convert/match/histogram';
import { createInkSearch, findNearestInks } from '../../../../src/convert/match/matches';
import {
  createMetricColor,
  getErrorScale,
  getScaledDifference,
  getSquaredDifference,
  interpolateLab,
} from '../../../../src/convert/match/metric';
import type { Ink } from '../../../../src/convert/match/rules';
import { createMatchContext } from '../../../../src/convert/match/targets';
import { toLab, type Lab } from '../../../../src/pattern/lab';
import { finish } from '../../../../src/pattern/work';
import { paintPixels } from '../../../support/painted-pixels';
import { arbitraryColor, createInks } from './support';

const arbitraryLab = arbitraryColor.map(toLab);

function getCiede2000(first: Lab, second: Lab): number {
  return differenceCiede2000()({ mode: 'lab65', ...first }, { mode: 'lab65', ...second });
}

function getLength({ l, a, b }: Lab): number {
  return Math.hypot(l, a, b);
}

it('getSquaredDifference is within 5% of CIEDE2000 for nearby colours', () => {
  fc.assert(
    fc.property(arbitraryLab, arbitraryLab, (first, direction) => {
      const second = interpolateLab(first, direction, 0.05);
      const expected = getCiede2000(first, second);
      const actual = Math.sqrt(getSquaredDifference(createMetricColor(first), createMetricColor(second)));
      expect(Math.abs(actual - expected)).toBeLessThan(0.05 * expected + 1e-3);
    }),
  );
});

it('getErrorScale maps a small difference to a length within 10% of CIEDE2000', () => {
  fc.assert(
    fc.property(arbitraryLab, arbitraryLab, (first, direction) => {
      const second = interpolateLab(first, direction, 0.005);
      const expected = getCiede2000(first, second);
      const actual = getLength(getScaledDifference(getErrorScale(createMetricColor(first)), first, second));
      expect(Math.abs(actual - expected)).toBeLessThan(0.1 * expected + 1e-3);
    }),
  );
});

it('findNearestInks equals an exhaustive search', () => {
  fc.assert(
    fc.property(arbitraryColor, fc.integer({ min: 1, max: 20 }), ({ r, g, b }, maxCount) => {
      const histogram = finish(
        buildHistogram(
          paintPixels(1, 1, () => [r, g, b]),
          EXACT_BIN_MASK,
        ),
      );
      const {
        targets: [target],
        palette,
      } = finish(createMatchContext(histogram, createInks('dmc')));
      const getDistance = (ink: Ink): number =>
        getLength(getScaledDifference(target.scale, target.color, ink.color));
      const expected = palette
        .map(getDistance)
        .sort((first, second) => first - second)
        .slice(0, maxCount);
      const nearest = findNearestInks(target, { ...createInkSearch(palette, maxCount), rulePenalty: 0 });
      expect(nearest.map(getDistance)).toEqual(expected);
    }),
  );
});
