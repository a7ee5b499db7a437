import { expect, it } from '@jest/globals';
import { isWorkletFunction } from 'react-native-worklets';
import { drawGrid } from '../../src/drawing/grid/draw-grid';
import { limitZoomFactor, withinReach } from '../../src/pattern/framing';
import { moveViewport } from '../../src/ui/grid/viewport';

/** Returns the names of the non-worklet functions in `closure`, searching nested closures too. */
function findNonWorklets(closure: object): string[] {
  return Object.entries(closure).flatMap(([name, value]) => {
    if (typeof value !== 'function') return [];
    return isWorkletFunction(value) ? findNonWorklets(value.__closure) : name;
  });
}

// A browser has one thread, so a missing 'worklet' directive fails only on a phone.
it('calls only worklets on the UI thread', () => {
  expect(findNonWorklets({ drawGrid, moveViewport, limitZoomFactor, withinReach })).toEqual([]);
});
