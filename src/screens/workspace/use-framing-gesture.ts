import { useEffect, useRef, type RefObject } from 'react';
import type { View } from 'react-native';
import type { ComposedGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { limitZoomFactor, withinReach, type Framing } from '../../pattern/framing';
import { boundsOf, contains, type Point, type Rect, type Size } from '../../pattern/geometry';
import { unorientPoint } from '../../pattern/orientation';
import { withCrop } from '../../pattern/reframe';
import { changeBackground, changeRecipe } from '../../state/workspace/recipe-actions';
import { useTouches, type Movement } from '../../ui/input/use-touches';
import { useWheel } from '../../ui/input/use-wheel';
import { useAppDispatch, useAppSelector } from '../shared/store-hooks';

/** Wheel events within this interval are merged into one undo step. */
const WHEEL_PAUSE_MS = 400;

function toPicturePoint(onScreen: Point, crop: Rect, frame: Rect): Point {
  'worklet';
  const scale = crop.width / frame.width;
  return { x: crop.x + (onScreen.x - frame.x) * scale, y: crop.y + (onScreen.y - frame.y) * scale };
}

/** Returns the crop that keeps the same picture point under the touch centre. */
function moveCrop(framing: Framing, frame: Rect, { from, to, factor }: Movement): Rect {
  'worklet';
  const allowed = limitZoomFactor(framing, factor);
  const zoomed = { x: 0, y: 0, width: framing.crop.width / allowed, height: framing.crop.height / allowed };
  const anchor = toPicturePoint(from, framing.crop, frame);
  const offset = toPicturePoint(to, zoomed, frame);
  return withinReach({ ...zoomed, x: anchor.x - offset.x, y: anchor.y - offset.y }, framing.subject);
}

interface FramingGesture {
  /** Updated on the UI thread during a gesture, and committed to the store when it ends. */
  crop: SharedValue<Rect>;
  gesture: ComposedGesture;
  wheelTarget: RefObject<View | null>;
}

export function useFramingGesture(framing: Framing, picture: Size, frame: Rect): FramingGesture {
  const dispatch = useAppDispatch();
  const pickingBackground = useAppSelector((state) => state.workspace.pickingBackground);
  const crop = useSharedValue(framing.crop);
  useEffect(() => crop.set(framing.crop), [crop, framing.crop]);

  const commitCrop = (moved: Rect): void => dispatch(changeRecipe((recipe) => withCrop(recipe, moved)));

  const gesture = useTouches({
    onMove: (movement) => {
      'worklet';
      crop.set(moveCrop({ ...framing, crop: crop.get() }, frame, movement));
    },
    onMoveEnd: () => {
      'worklet';
      scheduleOnRN(commitCrop, crop.get());
    },
    onTap(at) {
      const point = unorientPoint(toPicturePoint(at, framing.crop, frame), picture, framing.orientation);
      if (pickingBackground && contains(boundsOf(picture), point))
        dispatch(changeBackground(({ taps }) => ({ taps: [...taps, point] })));
    },
  });

  const wheel = useRef({ began: 0, last: 0 });
  const wheelTarget = useWheel((factor, at) => {
    const now = Date.now();
    wheel.current = {
      began: now - wheel.current.last > WHEEL_PAUSE_MS ? now : wheel.current.began,
      last: now,
    };
    dispatch(
      changeRecipe(
        (recipe) => withCrop(recipe, moveCrop(recipe.framing, frame, { from: at, to: at, factor })),
        `wheel ${wheel.current.began}`,
      ),
    );
  });

  return { crop, gesture, wheelTarget };
}
