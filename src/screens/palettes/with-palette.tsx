import { useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactNode } from 'react';
import type { Palette } from '../../pattern/palette';
import { findEditablePalette } from '../../state/palettes/selectors';
import { EmptyState } from '../../ui/feedback';
import { Screen } from '../../ui/layout/screen';
import { goBack } from '../shared/navigation';
import { useAppSelector } from '../shared/store-hooks';

export interface PaletteProps {
  palette: Palette;
}

/** Passes `Content` the palette identified by the route's `id` parameter. */
export function withPalette(Content: ComponentType<PaletteProps>): ComponentType {
  return function PaletteGate(): ReactNode {
    const { id } = useLocalSearchParams<{ id?: string }>();
    const palette = useAppSelector((state) => findEditablePalette(state, id ?? null));
    if (palette) return <Content palette={palette} />;
    return (
      <Screen title="Palette" onBack={goBack}>
        <EmptyState icon="colors" title="This palette is gone" message="Go back to choose another." />
      </Screen>
    );
  };
}
