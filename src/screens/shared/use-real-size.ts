import type { GridSize } from '../../pattern/cells';
import { describeBase, describeFinishedSize, type Material } from '../../pattern/material';
import { joinDetails } from './names';
import { useAppSelector } from './store-hooks';

/** For example "29 × 29 cm · 4 boards (2 × 2)". Empty if the material has no physical size. */
export function useRealSize(size: GridSize, material: Material): string {
  const units = useAppSelector((state) => state.settings.units);
  return joinDetails(describeFinishedSize(size, material, units), describeBase(size, material, units));
}
