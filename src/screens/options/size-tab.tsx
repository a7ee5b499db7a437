import type { ReactNode } from 'react';
import { COLUMNS, ROWS } from '../../pattern/cells';
import { craftOf, MM_PER_UNIT } from '../../pattern/material';
import { capitalized } from '../../pattern/wording';
import { chooseMaterial } from '../../state/workspace/recipe-actions';
import { NumberRow } from '../../ui/controls/number-row';
import { EmptyState } from '../../ui/feedback';
import { Group } from '../../ui/layout/group';
import { MaterialRows, UnitsRow } from '../shared/material-rows';
import { useAppDispatch, useAppSelector } from '../shared/store-hooks';
import { useRealSize } from '../shared/use-real-size';
import { useOptions } from './use-options';

export function SizeTab(): ReactNode {
  const dispatch = useAppDispatch();
  const [options, change] = useOptions();
  const units = useAppSelector((state) => state.settings.units);
  const { material } = options;
  const { boardCells, pitchMm } = material;
  const { board } = craftOf(material);
  const realSize = useRealSize(options, material);
  if (!realSize)
    return (
      <EmptyState
        icon="ruler"
        title="No real size"
        message="This palette is for a screen. Set columns and rows under Basics."
      />
    );

  const sides = [
    {
      direction: 'across',
      length: 'Width',
      cells: options.columns,
      limit: COLUMNS.max,
      set: (columns: number) => change({ columns }),
    },
    {
      direction: 'down',
      length: 'Height',
      cells: options.rows,
      limit: ROWS.max,
      set: (rows: number) => change({ rows, rowsAuto: false }),
    },
  ];
  const cellLength = pitchMm && pitchMm / MM_PER_UNIT[units];
  return (
    <>
      <Group title={realSize}>
        {board &&
          boardCells !== null &&
          sides.map(({ direction, cells, limit, set }) => (
            <NumberRow
              key={direction}
              label={`${capitalized(board[1])} ${direction}`}
              range={{ min: 1, max: Math.floor(limit / boardCells) }}
              decimals={1}
              value={cells / boardCells}
              onChange={(boards) => set(Math.round(boards * boardCells))}
            />
          ))}
        {cellLength !== null &&
          sides.map(({ length, cells, limit, set }) => (
            <NumberRow
              key={length}
              label={`${length} in ${units === 'cm' ? 'cm' : 'inches'}`}
              range={{ min: cellLength, max: limit * cellLength }}
              decimals={1}
              step={Math.max(1, cellLength)}
              value={cells * cellLength}
              onChange={(typed) => set(Math.round(typed / cellLength))}
            />
          ))}
      </Group>
      <Group>
        <MaterialRows material={material} onChange={(changed) => dispatch(chooseMaterial(changed))} />
        {pitchMm !== null && <UnitsRow />}
      </Group>
    </>
  );
}
