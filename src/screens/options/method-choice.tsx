import { Image } from 'expo-image';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { METHODS, type Method } from '../../pattern/options';
import { renderMethodThumbnail } from '../../state/workspace/preview';
import { selectPicture } from '../../state/workspace/selectors';
import { Touchable } from '../../ui/controls/touchable';
import { Column, Row } from '../../ui/layout/stack';
import { Hint } from '../../ui/text';
import { DARK, SPACE } from '../../ui/theme';
import { METHOD_NAMES } from '../shared/names';
import { useAppDispatch, useAppSelector } from '../shared/store-hooks';
import { useOptions } from './use-options';

const PURPOSES: Record<Method, string> = {
  automatic: 'Chooses Photo, Artwork or Pixel art for each picture.',
  photo: 'The closest likeness, with few lone pieces.',
  artwork: 'Flat colours and unbroken lines, for cartoons and logos.',
  'pixel-art': "Keeps a sprite's own pixels.",
  classic: 'The nearest colour, with Floyd–Steinberg dithering.',
};

/** Defers thumbnail conversions until the main preview has rendered. */
const THUMBNAIL_DELAY_MS = 150;

function useThumbnails(): Partial<Record<Method, string>> {
  const dispatch = useAppDispatch();
  const preview = useAppSelector(({ workspace }) => workspace.previewIsCurrent && workspace.preview);
  const [thumbnails, setThumbnails] = useState<Partial<Record<Method, string>>>({});
  useEffect(() => {
    if (!preview) return;
    const abortController = new AbortController();
    const timer = setTimeout(async () => {
      for (const method of METHODS.filter((candidate) => candidate !== 'automatic')) {
        const uri = await dispatch(renderMethodThumbnail(method, abortController.signal));
        if (abortController.signal.aborted) return;
        setThumbnails((known) => ({ ...known, [method]: uri }));
      }
    }, THUMBNAIL_DELAY_MS);
    return () => {
      clearTimeout(timer);
      abortController.abort();
    };
  }, [dispatch, preview]);
  return thumbnails;
}

export function MethodChoice(): ReactNode {
  const [{ method: chosen }, change] = useOptions();
  const kind = useAppSelector((state) => selectPicture(state)?.facts.kind);
  const thumbnails = useThumbnails();
  return (
    <Column gap="xs">
      <Row role="radiogroup" aria-label="Method" gap="gap">
        {METHODS.map((method) => (
          <Touchable
            key={method}
            role="radio"
            hasSelectionBorder
            checked={method === chosen}
            onPress={() => change({ method })}
            style={styles.method}
          >
            <Image
              accessibilityLabel=""
              source={thumbnails[method === 'automatic' && kind ? kind : method]}
              cachePolicy="none"
              contentFit="cover"
              style={styles.thumbnail}
            />
            <Hint
              centered
              numberOfLines={1}
              maxFontSizeMultiplier={1}
              tone={method === chosen ? 'accent' : 'text'}
            >
              {METHOD_NAMES[method]}
            </Hint>
          </Touchable>
        ))}
      </Row>
      <Hint style={styles.purpose}>
        {chosen === 'automatic' && kind ? `Chose ${METHOD_NAMES[kind]}. ${PURPOSES[kind]}` : PURPOSES[chosen]}
      </Hint>
    </Column>
  );
}

const styles = StyleSheet.create({
  method: { flexGrow: 1, minWidth: 60, gap: SPACE.gap, padding: SPACE.gap, backgroundColor: DARK.surface },
  thumbnail: { height: 56, borderRadius: 3, backgroundColor: DARK.gridBackground },
  purpose: { paddingHorizontal: SPACE.xs },
});
