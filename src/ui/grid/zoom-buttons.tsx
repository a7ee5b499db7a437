import type { ReactNode } from 'react';
import { IconButton } from '../controls/button';
import { useShortcuts } from '../input/use-shortcuts';

const ZOOM_STEP = Math.SQRT2;

interface ZoomButtonsProps {
  onZoom: (factor: number) => unknown;
  onFit: () => unknown;
  /** Rendered between the two zoom buttons. */
  children?: ReactNode;
}

/** Button and keyboard equivalents of the pinch gesture. */
export function ZoomButtons({ onZoom, onFit, children }: ZoomButtonsProps): ReactNode {
  const zoomIn = (): unknown => onZoom(ZOOM_STEP);
  const zoomOut = (): unknown => onZoom(1 / ZOOM_STEP);
  useShortcuts({ '+': zoomIn, '=': zoomIn, '-': zoomOut, '0': onFit });
  return (
    <>
      <IconButton icon="zoomOut" label="Zoom out" onPress={zoomOut} />
      {children}
      <IconButton icon="zoomIn" label="Zoom in" onPress={zoomIn} />
      <IconButton icon="fit" label="Zoom to fit" onPress={onFit} />
    </>
  );
}
