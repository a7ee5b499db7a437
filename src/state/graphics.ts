import { makeGraphics } from '../drawing/graphics';
import type { Thunk } from './root';
import type { Services } from './services';

export function loadGraphics(): Thunk<NonNullable<Services['graphics']>> {
  return (_, __, services) => {
    const { drawing } = services.device;
    services.graphics ??= Promise.all([drawing.loadSkia(), drawing.readChartFont()]).then(([skia, font]) =>
      makeGraphics(skia, font),
    );
    return services.graphics;
  };
}
