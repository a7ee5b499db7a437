import { describe, expect, it } from 'vitest';
import { convert } from '../../../../src/convert/convert';
import { loadPicture } from '../../../../src/convert/load-picture';
import { FRESH_OPTIONS, METHODS } from '../../../../src/pattern/options';
import { startingRecipe } from '../../../../src/pattern/recipe';
import { Cancelled, finish, runInSlices, type Work } from '../../../../src/pattern/work';
import { paintPortrait } from '../../../support/painted-pixels';
import { builtIn } from '../../../support/patterns';
import { ALL_MATCHERS, createInks, startConversion } from './support';

const PORTRAIT = paintPortrait(116, 116);

function advanceWork(work: Work<unknown>, minProgress: number): void {
  for (let step = work.next(); !step.done; step = work.next()) {
    if (step.value >= minProgress) return;
  }
  throw new Error(`The work finished without yielding a progress of at least ${minProgress}`);
}

describe.each(METHODS)('convert with %s', (method) => {
  it('rejects with Cancelled when aborted during matching', async () => {
    const work = startConversion(PORTRAIT, builtIn('dmc'), { method });
    advanceWork(work, 0.6);
    const result = runInSlices(work, { pause: () => Promise.resolve(), signal: AbortSignal.abort() });
    await expect(result).rejects.toBeInstanceOf(Cancelled);
  });

  it('shares no state between a suspended conversion and a later one', () => {
    const picture = finish(loadPicture(PORTRAIT));
    const recipe = startingRecipe(picture.facts, { ...FRESH_OPTIONS, method });
    const expected = finish(convert(picture, recipe, builtIn('dmc')));
    const suspended = convert(picture, recipe, builtIn('dmc'));
    advanceWork(suspended, 0.6);
    expect(finish(convert(picture, recipe, builtIn('dmc'))).cells).toEqual(expected.cells);
    expect(finish(suspended).cells).toEqual(expected.cells);
  });
});

describe.each(ALL_MATCHERS)('$name', ({ matcher, dither }) => {
  it.each([Infinity, 100])(
    'reports non-decreasing progress from 0 to 1 with %d pieces per ink',
    (quantity) => {
      const inks = createInks('perler', { dither });
      const fractions = [
        0,
        ...matcher(paintPortrait(58, 58), { ...inks, stock: inks.colors.map(() => quantity) }),
        1,
      ];
      const increments = fractions.slice(1).map((fraction, index) => fraction - fractions[index]);
      expect(Math.min(...increments)).toBeGreaterThan(-1e-9);
    },
  );

  it('yields at least once per 1000 cells at the maximum size', () => {
    const yieldCount = [...matcher(paintPortrait(128, 256), createInks('dmc', { dither }))].length;
    expect(yieldCount).toBeGreaterThan((128 * 256) / 1000);
  });
});
