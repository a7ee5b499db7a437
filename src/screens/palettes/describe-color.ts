import type { PaletteColor } from '../../pattern/palette';
import { withThousands } from '../../pattern/wording';
import { joinDetails } from '../shared/names';

export function describeColor({ r, g, b, finish, discontinued, quantity }: PaletteColor): string {
  return joinDetails(
    `RGB ${r}, ${g}, ${b}`,
    finish !== 'solid' && finish,
    discontinued && 'discontinued',
    quantity !== undefined && `${withThousands(quantity)} in stock`,
  );
}
