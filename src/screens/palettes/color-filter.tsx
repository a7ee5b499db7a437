import { useState, type ReactNode } from 'react';
import { toHex } from '../../pattern/color';
import { codeAndName, PALETTE_COLORS, type PaletteColor } from '../../pattern/palette';
import { changeColors } from '../../state/palettes/actions';
import { Button } from '../../ui/controls/button';
import { SearchField } from '../../ui/controls/text-field';
import { Row } from '../../ui/layout/stack';
import { Hint } from '../../ui/text';
import { SPACE } from '../../ui/theme';
import { matchesSearch } from '../shared/names';
import { useAppDispatch } from '../shared/store-hooks';
import type { PaletteProps } from './with-palette';

/** Filters the palette by search text, with buttons that enable or disable all matches. */
export function ColorFilter({
  palette,
  children,
}: PaletteProps & { children: (found: PaletteColor[]) => ReactNode }): ReactNode {
  const dispatch = useAppDispatch();
  const [search, setSearch] = useState('');
  const found = palette.colors.filter((color) =>
    matchesSearch(search.startsWith('#') ? toHex(color) : codeAndName(color), search),
  );
  const enabledCount = palette.colors.filter((color) => color.enabled).length;
  const tooFew = enabledCount < PALETTE_COLORS.min;
  const setAllEnabled = (enabled: boolean): void =>
    dispatch(
      changeColors(
        palette.id,
        found.map(({ code }) => code),
        { enabled },
      ),
    );
  return (
    <>
      <SearchField label="Search colours" value={search} onChange={setSearch} />
      <Row gap="s" style={{ paddingHorizontal: SPACE.m, paddingBottom: SPACE.s }}>
        <Hint role="status" tone={tooFew ? 'danger' : 'secondaryText'} style={{ flex: 1 }}>
          {`${enabledCount} of ${palette.colors.length} on${tooFew ? `. Create needs at least ${PALETTE_COLORS.min}.` : ''}`}
        </Hint>
        <Button label="All on" onPress={() => setAllEnabled(true)} />
        <Button label="All off" onPress={() => setAllEnabled(false)} />
      </Row>
      {children(found)}
    </>
  );
}
