import { useEffect, useEffectEvent, useRef, type RefObject } from 'react';
import { Platform, type View } from 'react-native';
import type { Point } from '../../pattern/geometry';

const ZOOM_PER_PIXEL = 0.002;
/** A trackpad pinch arrives as the wheel with Control held, in much smaller steps. */
const PINCH_GAIN = 5;

export function useWheel(onZoom: (factor: number, point: Point) => void): RefObject<View | null> {
  const view = useRef<View>(null);
  const zoom = useEffectEvent(onZoom);
  useEffect(() => {
    if (Platform.OS !== 'web') return;
    const element = view.current as unknown as HTMLElement;
    const onWheel = (event: WheelEvent): void => {
      event.preventDefault();
      const { left, top } = element.getBoundingClientRect();
      zoom(Math.exp(-event.deltaY * ZOOM_PER_PIXEL * (event.ctrlKey ? PINCH_GAIN : 1)), {
        x: event.clientX - left,
        y: event.clientY - top,
      });
    };
    element.addEventListener('wheel', onWheel, { passive: false });
    return () => element.removeEventListener('wheel', onWheel);
  }, []);
  return view;
}
