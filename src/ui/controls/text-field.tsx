import type { ReactNode } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { Icon } from '../icon';
import { Column, Row } from '../layout/stack';
import { Hint, TIGHT_TEXT_SCALE } from '../text';
import { RADIUS, SPACE, TOUCH_TARGET, TYPE, useTheme } from '../theme';

export function Input({ label, style, ...props }: TextInputProps & { label: string }): ReactNode {
  const theme = useTheme();
  return (
    <TextInput
      aria-label={label}
      autoCorrect={false}
      enterKeyHint="done"
      keyboardAppearance={theme.isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
      placeholderTextColor={theme.secondaryText}
      {...props}
      style={[
        styles.input,
        { color: theme.text, backgroundColor: theme.surface, borderColor: theme.track },
        style,
      ]}
    />
  );
}

export function TextField({
  error,
  ...input
}: TextInputProps & { label: string; error?: string }): ReactNode {
  return (
    <Column gap="xs">
      <Hint>{input.label}</Hint>
      <Input {...input} />
      {error ? (
        <Hint role="alert" tone="danger">
          {error}
        </Hint>
      ) : null}
    </Column>
  );
}

export function SearchField({
  label,
  value,
  onChange,
}: {
  label: string;
  value: string;
  onChange: (text: string) => void;
}): ReactNode {
  const theme = useTheme();
  return (
    <Row style={[styles.search, { backgroundColor: theme.surface }]}>
      <Icon name="search" size={20} color={theme.secondaryText} />
      <Input
        label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        enterKeyHint="search"
        autoCapitalize="none"
        clearButtonMode="while-editing"
        style={styles.searchInput}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  input: {
    ...TYPE.field,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SPACE.m,
    borderRadius: RADIUS,
    borderWidth: 1,
  },
  search: { marginHorizontal: SPACE.m, marginBottom: SPACE.s, paddingLeft: SPACE.m, borderRadius: RADIUS },
  searchInput: { flex: 1, minWidth: 0, borderWidth: 0 },
});
