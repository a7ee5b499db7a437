import { useState, type ReactNode } from 'react';
import { codeAndName, type PaletteColor } from '../../pattern/palette';
import { withThousands } from '../../pattern/wording';
import { selectChart } from '../../state/template/selectors';
import { SearchField } from '../../ui/controls/text-field';
import { ListRow } from '../../ui/layout/group';
import { List } from '../../ui/layout/list';
import { Sheet, type Closable } from '../../ui/layout/sheet';
import { Swatch } from '../../ui/swatch';
import { Hint } from '../../ui/text';
import { matchesSearch } from '../shared/names';
import { NoMatches } from '../shared/no-matches';
import { useAppSelector } from '../shared/store-hooks';

interface ColorSheetProps extends Closable {
  title: string;
  colors: PaletteColor[];
  /** Indices into `colors`. */
  order: number[];
  onPick: (index: number) => void;
}

export function ColorSheet({ title, colors, order, onPick, onClose }: ColorSheetProps): ReactNode {
  const [search, setSearch] = useState('');
  const counts = new Map(useAppSelector(selectChart).map(({ index, count }) => [index, count]));
  const renderRow = (index: number): ReactNode => {
    const count = counts.get(index);
    const pickColor = (): void => {
      onClose();
      onPick(index);
    };
    return (
      <ListRow
        title={codeAndName(colors[index])}
        leading={<Swatch color={colors[index]} />}
        trailing={count !== undefined && <Hint>{withThousands(count)} in use</Hint>}
        onPress={pickColor}
      />
    );
  };
  return (
    <Sheet holdsList title={title} onClose={onClose}>
      <SearchField label="Search colours" value={search} onChange={setSearch} />
      <List
        items={order.filter((index) => matchesSearch(codeAndName(colors[index]), search))}
        getKey={String}
        render={renderRow}
        empty={<NoMatches />}
      />
    </Sheet>
  );
}
