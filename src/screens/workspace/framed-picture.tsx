import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import type { Rect, Size } from '../../pattern/geometry';
import { orientSize, type Orientation } from '../../pattern/orientation';
import { useAppSelector } from '../shared/store-hooks';

/** The image view has a fixed size and is transformed, so that gestures trigger no layout. */
const VIEW_SIDE = 1024;

interface FramedPictureProps {
  size: Size;
  orientation: Orientation;
  crop: SharedValue<Rect>;
  frame: Rect;
}

/** Positions the picture so that `crop` fills `frame`. */
export function FramedPicture({ size, orientation, crop, frame }: FramedPictureProps): ReactNode {
  const uri = useAppSelector((state) => state.workspace.pictureUri);
  const viewScale = VIEW_SIDE / Math.max(size.width, size.height);
  const view = { width: size.width * viewScale, height: size.height * viewScale };
  const oriented = orientSize(size, orientation);
  const placement = useAnimatedStyle(() => {
    const { x, y, width } = crop.get();
    const scale = frame.width / width;
    return {
      transform: [
        { translateX: frame.x + (oriented.width / 2 - x) * scale - view.width / 2 },
        { translateY: frame.y + (oriented.height / 2 - y) * scale - view.height / 2 },
        { scale: scale / viewScale },
        { rotate: `${90 * orientation.quarterTurns}deg` },
        { scaleX: orientation.mirrored ? -1 : 1 },
      ],
    };
  });
  return (
    <Animated.View style={[{ position: 'absolute', pointerEvents: 'none' }, view, placement]}>
      {uri !== null && (
        <Image
          accessibilityLabel=""
          source={uri}
          contentFit="fill"
          cachePolicy="none"
          allowDownscaling={false}
          style={view}
        />
      )}
    </Animated.View>
  );
}
