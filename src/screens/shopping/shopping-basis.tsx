import type { ReactNode } from 'react';
import { sizeOf } from '../../pattern/cells';
import type { Range } from '../../pattern/geometry';
import { craftOf, describeBase, type Material } from '../../pattern/material';
import { capitalized } from '../../pattern/wording';
import { findPalette } from '../../state/palettes/selectors';
import { changeMaterial } from '../../state/template/editing';
import { NumberRow } from '../../ui/controls/number-row';
import { Group, LinkRow, ListRow } from '../../ui/layout/group';
import { openPaletteScreen } from '../shared/navigation';
import { useAppDispatch, useAppSelector } from '../shared/store-hooks';
import type { TemplateProps } from '../shared/with-template';

const PACK_SIZE: Range = { min: 10, max: 100_000 };
const STRANDS: Range = { min: 1, max: 6 };

/** Shows the boards or cloth required, and the parameters used to compute pack counts. */
export function ShoppingBasis({ template: { cells, material, paletteId } }: TemplateProps): ReactNode {
  const dispatch = useAppDispatch();
  const palette = useAppSelector((state) => findPalette(state, paletteId));
  const base = describeBase(
    sizeOf(cells),
    material,
    useAppSelector((state) => state.settings.units),
  );
  const { pack, piece, onCloth } = craftOf(material);
  const change = (fields: Partial<Material>): void => dispatch(changeMaterial({ ...material, ...fields }));
  const estimatedPack = pack?.fixed ? null : pack;
  return (
    <Group
      note={
        estimatedPack
          ? `${capitalized(estimatedPack.noun[1])} are estimates. Check them against what your shop sells.`
          : undefined
      }
    >
      {base !== null && material.pitchMm !== null && (
        <ListRow
          icon="boards"
          title={`You also need ${base}`}
          detail={
            material.boardCells ? `Each ${material.boardCells} × ${material.boardCells} ${piece[1]}` : null
          }
        />
      )}
      {estimatedPack && (
        <NumberRow
          label={`${capitalized(piece[1])} a ${estimatedPack.noun[0]}`}
          detail={onCloth ? 'At 14 count, two strands' : undefined}
          range={PACK_SIZE}
          step={100}
          value={material.packSize}
          onChange={(packSize) => change({ packSize })}
        />
      )}
      {onCloth && (
        <NumberRow
          label="Strands"
          range={STRANDS}
          value={material.strands}
          onChange={(strands) => change({ strands })}
        />
      )}
      {palette && (
        <LinkRow
          icon="stock"
          title="My stock"
          detail="What you have counted is taken off the list"
          onPress={() => openPaletteScreen('/stock', palette.id)}
        />
      )}
    </Group>
  );
}
