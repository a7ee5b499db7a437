import { Image } from 'expo-image';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { loadThumbnail } from '../../state/library/actions';
import type { TemplateSummary } from '../../state/library/slice';
import { Button, IconButton } from '../../ui/controls/button';
import { ListRow } from '../../ui/layout/group';
import { Row } from '../../ui/layout/stack';
import { Hint } from '../../ui/text';
import { RADIUS, useTheme } from '../../ui/theme';
import { joinDetails } from '../shared/names';
import { useAppDispatch } from '../shared/store-hooks';

export const SAVED_ROW_HEIGHT = 84;

const DATE = new Intl.DateTimeFormat(undefined, { day: 'numeric', month: 'short', year: 'numeric' });

function Thumbnail({ file }: { file: string }): ReactNode {
  const dispatch = useAppDispatch();
  const [uri, setUri] = useState<string | null>(null);
  useEffect(() => void dispatch(loadThumbnail(file)).then(setUri), [dispatch, file]);
  return (
    <Image
      accessibilityLabel=""
      source={uri}
      cachePolicy="none"
      contentFit="contain"
      style={[styles.thumbnail, { backgroundColor: useTheme().gridBackground }]}
    />
  );
}

interface SavedRowProps extends Record<'onOpen' | 'onRename' | 'onDelete' | 'onMore', () => unknown> {
  item: TemplateSummary;
}

export function SavedRow({ item, onOpen, onRename, onDelete, onMore }: SavedRowProps): ReactNode {
  const [swiped, setSwiped] = useState(false);
  const { name, columns, rows, paletteName, createdAt, percentDone } = item;

  // The buttons are mounted only while visible, so that keyboard and screen reader focus skip hidden ones.
  const renderSwipeActions = (
    _progress: unknown,
    _translation: unknown,
    row: SwipeableMethods,
  ): ReactNode => {
    const closeAnd = (act: () => unknown) => (): void => {
      row.close();
      act();
    };
    return (
      <Row gap="gap" style={styles.actions}>
        {swiped && <Button grow label="Rename" onPress={closeAnd(onRename)} />}
        {swiped && <Button grow label="Delete" tone="danger" onPress={closeAnd(onDelete)} />}
      </Row>
    );
  };
  return (
    <Swipeable
      renderRightActions={renderSwipeActions}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setSwiped(true)}
      onSwipeableClose={() => setSwiped(false)}
    >
      <ListRow
        title={name}
        detail={joinDetails(`${columns} × ${rows}`, paletteName)}
        leading={<Thumbnail file={item.file} />}
        accessory={<IconButton icon="more" label={`More for ${name}`} onPress={onMore} />}
        onPress={() => swiped || onOpen()}
      >
        <Row gap="s">
          <Hint>{DATE.format(Date.parse(createdAt) || 0)}</Hint>
          {percentDone > 0 && (
            <Hint tone="accent">{percentDone === 100 ? 'Finished' : `${percentDone}% built`}</Hint>
          )}
        </Row>
      </ListRow>
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 72, height: 72, borderRadius: RADIUS },
  actions: { width: 184, paddingLeft: 2, alignItems: 'stretch' },
});
