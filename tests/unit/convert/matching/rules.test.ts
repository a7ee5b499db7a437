import { expect, it } from 'vitest';
import { describeInks, getExcludedTraits } from '../../../../src/convert/match/rules';
import { toLab } from '../../../../src/pattern/lab';
import { builtIn } from '../../../support/patterns';
import { createCustomInks } from './support';

const GOLDEN_FUR_IN_SHADE = { r: 150, g: 138, b: 105 };

it.each([
  { name: 'Aqua', isExcluded: true },
  { name: 'Olive Green', isExcluded: true },
  { name: 'Cream', isExcluded: false },
])('Hama $name on golden fur in shade is excluded: $isExcluded', ({ name, isExcluded }) => {
  const colors = builtIn('hama-midi').colors.filter((color) => color.name === name);
  const [{ traits }] = describeInks(createCustomInks(colors));
  expect((traits & getExcludedTraits(toLab(GOLDEN_FUR_IN_SHADE))) !== 0).toBe(isExcluded);
});
