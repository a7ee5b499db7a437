import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, type ViewStyle } from 'react-native';
import { IconButton } from '../controls/button';
import { useShortcuts } from '../input/use-shortcuts';
import { Hint, Text, TIGHT_TEXT_SCALE } from '../text';
import { PANEL_WIDTH, READING_WIDTH, SPACE, useTheme } from '../theme';
import { Column, Row } from './stack';
import { useIsWide, useSafePadding } from './use-layout';

const readingWidth: ViewStyle = { width: '100%', maxWidth: READING_WIDTH, alignSelf: 'center' };

interface ScreenProps {
  title: string;
  subtitle?: string;
  onBack: () => void;
  actions?: ReactNode;
  /** Removes the maximum content width. */
  fullWidth?: boolean;
  /** The open sheet, rendered above the screen. */
  sheet?: ReactNode;
  children: ReactNode;
}

export function Screen({
  title,
  subtitle,
  onBack,
  actions,
  fullWidth,
  sheet,
  children,
}: ScreenProps): ReactNode {
  const theme = useTheme();
  useShortcuts({ Escape: onBack });
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1, backgroundColor: theme.background }}>
      {useIsFocused() && <StatusBar style="auto" />}
      <Column
        grow
        role="main"
        importantForAccessibility={sheet ? 'no-hide-descendants' : 'auto'}
        style={[useSafePadding(), !fullWidth && readingWidth]}
      >
        <Row gap="xs" pad="xs">
          <IconButton icon="back" label="Back" onPress={onBack} />
          <Column grow>
            <Text role="heading" variant="heading" numberOfLines={1} maxFontSizeMultiplier={TIGHT_TEXT_SCALE}>
              {title}
            </Text>
            {subtitle ? (
              <Hint numberOfLines={1} maxFontSizeMultiplier={TIGHT_TEXT_SCALE}>
                {subtitle}
              </Hint>
            ) : null}
          </Column>
          {actions}
        </Row>
        {children}
      </Column>
      {sheet}
    </KeyboardAvoidingView>
  );
}

export function ScrollArea({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ padding: SPACE.m, paddingTop: SPACE.xs, gap: SPACE.l }}
    >
      {children}
    </ScrollView>
  );
}

/** Places the panel below the canvas on narrow screens, and beside it on wide ones. */
export function CanvasAndPanel({ canvas, children }: { canvas: ReactNode; children: ReactNode }): ReactNode {
  const isWide = useIsWide();
  return (
    <Column grow style={isWide && { flexDirection: 'row' }}>
      <Column grow>{canvas}</Column>
      <Column gap="gap" style={isWide && { width: PANEL_WIDTH }}>
        {children}
      </Column>
    </Column>
  );
}

export function Toolbar({ children }: { children: ReactNode }): ReactNode {
  return (
    <Row gap="xs" pad="xs" style={{ backgroundColor: useTheme().surface }}>
      {children}
    </Row>
  );
}
