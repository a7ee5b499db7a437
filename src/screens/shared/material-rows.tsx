import type { ReactNode } from 'react';
import { MM_PER_INCH } from '../../pattern/crafts';
import type { Range } from '../../pattern/geometry';
import { clothCount, craftOf, UNITS, type Material } from '../../pattern/material';
import { capitalized } from '../../pattern/wording';
import { NumberRow } from '../../ui/controls/number-row';
import { SegmentedRow } from '../../ui/controls/segmented';
import { ToggleRow } from '../../ui/controls/toggle';
import { useSetting } from './use-setting';

const BOARD_CELLS: Range = { min: 8, max: 128 };
const PITCH_MM: Range = { min: 1, max: 20 };
const CLOTH_COUNT: Range = { min: 6, max: 40 };

export function UnitsRow(): ReactNode {
  return (
    <SegmentedRow
      label="Units"
      choices={UNITS}
      getLabel={(units) => (units === 'cm' ? 'Centimetres' : 'Inches')}
      {...useSetting('units')}
    />
  );
}

/** Inputs for the board size and pitch, or the cloth count. */
export function MaterialRows({
  material,
  onChange,
}: {
  material: Material;
  onChange: (material: Material) => unknown;
}): ReactNode {
  const { board, boardChoices, onCloth } = craftOf(material);
  const { boardCells, pitchMm } = material;
  const boardEdges = useSetting('showBoardEdges');
  const change = (fields: Partial<Material>): unknown => onChange({ ...material, ...fields });
  const base = capitalized(board?.[0] ?? 'cloth');
  return (
    <>
      {(board || onCloth) && (
        <SegmentedRow
          label={base}
          choices={[...boardChoices].sort((first, second) => first.label.localeCompare(second.label))}
          getLabel={({ label }) => (boardChoices.length > 1 ? label : `Standard, ${label}`)}
          value={boardChoices.find(
            (choice) => choice.boardCells === boardCells && choice.pitchMm === pitchMm,
          )}
          onChange={(choice) => change({ boardCells: choice.boardCells, pitchMm: choice.pitchMm })}
        />
      )}
      {boardCells !== null && (
        <NumberRow
          label={`${base} size`}
          detail="Cells along a side"
          range={BOARD_CELLS}
          value={boardCells}
          onChange={(cells) => change({ boardCells: cells })}
        />
      )}
      {pitchMm !== null &&
        (onCloth ? (
          <NumberRow
            label="Cloth count"
            detail="Stitches to the inch"
            range={CLOTH_COUNT}
            decimals={1}
            value={clothCount(pitchMm)}
            onChange={(count) => change({ pitchMm: MM_PER_INCH / count })}
          />
        ) : (
          <NumberRow
            label="Pitch in mm"
            detail="From centre to centre"
            range={PITCH_MM}
            decimals={3}
            step={0.01}
            value={pitchMm}
            onChange={(pitch) => change({ pitchMm: pitch })}
          />
        ))}
      {board && <ToggleRow title={`Show ${board[0]} edges`} {...boardEdges} />}
    </>
  );
}
