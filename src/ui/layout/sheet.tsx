import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../controls/button';
import { Text } from '../text';
import { RADIUS, SPACE, useTheme } from '../theme';
import { Overlay } from './overlay';
import { ScrollArea } from './screen';
import { Column, Row } from './stack';
import { useIsWide } from './use-layout';

export interface Closable {
  onClose: () => void;
}

interface SheetProps extends Closable {
  title: string;
  /** Buttons pinned below the scrolling content. */
  footer?: ReactNode;
  /** Set if `children` scrolls itself and needs a fixed height. */
  holdsList?: boolean;
  children: ReactNode;
}

/** A bottom sheet on narrow screens, and a centred dialog on wide ones. */
export function Sheet({ title, onClose, footer, holdsList, children }: SheetProps): ReactNode {
  const theme = useTheme();
  const isWide = useIsWide();
  const { bottom } = useSafeAreaInsets();
  return (
    <Overlay label={title} onClose={onClose} scrim={theme.scrim} align={isWide ? 'center' : 'flex-end'}>
      <Column
        style={[
          styles.sheet,
          { backgroundColor: theme.background },
          isWide ? styles.floating : { paddingBottom: bottom },
          holdsList && styles.tall,
        ]}
      >
        <Row pad="xs" style={{ paddingLeft: SPACE.l }}>
          <Text role="heading" variant="heading" style={styles.title}>
            {title}
          </Text>
          <IconButton icon="close" label="Close" onPress={onClose} />
        </Row>
        {holdsList ? children : <ScrollArea>{children}</ScrollArea>}
        {footer ? (
          <Row gap="s" pad="m" style={{ paddingTop: SPACE.s }}>
            {footer}
          </Row>
        ) : null}
      </Column>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  sheet: {
    width: '100%',
    maxWidth: 520,
    maxHeight: '92%',
    borderTopLeftRadius: 2 * RADIUS,
    borderTopRightRadius: 2 * RADIUS,
  },
  tall: { height: '75%' },
  floating: { borderRadius: 2 * RADIUS },
  title: { flex: 1, paddingVertical: SPACE.s },
});
