import { useCallback, useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Rect } from '../../pattern/geometry';
import { isSameData } from '../../pattern/same-data';

/** Whether panels sit beside the canvas instead of under it. */
export function useIsWide(): boolean {
  const { width, height } = useWindowDimensions();
  return width >= 720 || (width >= 600 && width > height);
}

export function useSafePadding(): ViewStyle {
  const { top, right, bottom, left } = useSafeAreaInsets();
  return { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left };
}

/** Null until it is measured. A hidden view keeps its last size. */
export function useLayoutRect(): [Rect | null, (event: LayoutChangeEvent) => void] {
  const [rect, setRect] = useState<Rect | null>(null);
  const onLayout = useCallback(({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    const measured = { x: layout.x, y: layout.y, width: layout.width, height: layout.height };
    if (measured.width > 0 && measured.height > 0)
      setRect((known) => (isSameData(known, measured) ? known : measured));
  }, []);
  return [rect, onLayout];
}
