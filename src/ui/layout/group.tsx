import type { ReactNode } from 'react';
import { Touchable, type TouchableProps } from '../controls/touchable';
import { Icon, type IconName } from '../icon';
import { Hint, Text } from '../text';
import { RADIUS, SPACE, useTheme } from '../theme';
import { Column, Row } from './stack';

export const ROW_HEIGHT = 52;

export function GroupTitle({ children }: { children: string }): ReactNode {
  return (
    <Text
      role="heading"
      aria-level={2}
      variant="strong"
      tone="secondaryText"
      style={{ paddingHorizontal: SPACE.xs }}
    >
      {children}
    </Text>
  );
}

/** A titled section of list rows. */
export function Group({
  title,
  note,
  children,
}: {
  title?: string;
  note?: string;
  children: ReactNode;
}): ReactNode {
  return (
    <Column gap="s">
      {title ? <GroupTitle>{title}</GroupTitle> : null}
      <Column gap="gap" style={{ borderRadius: RADIUS, overflow: 'hidden' }}>
        {children}
      </Column>
      {note ? <Hint style={{ paddingHorizontal: SPACE.xs }}>{note}</Hint> : null}
    </Column>
  );
}

export function GroupCell({ children }: { children: ReactNode }): ReactNode {
  const { surface } = useTheme();
  return (
    <Column
      gap="xs"
      style={{ backgroundColor: surface, paddingHorizontal: SPACE.m, paddingVertical: SPACE.s }}
    >
      {children}
    </Column>
  );
}

interface ListRowProps extends Omit<TouchableProps, 'children' | 'style' | 'label'> {
  title: string;
  detail?: string | null;
  icon?: IconName;
  danger?: boolean;
  leading?: ReactNode;
  /** Rendered inside the pressable area. */
  trailing?: ReactNode;
  /** Separate controls, rendered outside the pressable area. */
  accessory?: ReactNode;
  children?: ReactNode;
}

export function ListRow({
  title,
  detail,
  icon,
  danger,
  leading,
  trailing,
  accessory,
  children,
  ...touch
}: ListRowProps): ReactNode {
  const theme = useTheme();
  const content = (
    <Row gap="m" style={{ minHeight: ROW_HEIGHT, paddingHorizontal: SPACE.m, paddingVertical: 6 }}>
      {icon ? <Icon name={icon} color={danger ? theme.danger : theme.secondaryText} /> : leading}
      <Column grow>
        <Text tone={danger ? 'danger' : 'text'} numberOfLines={2}>
          {title}
        </Text>
        {detail ? <Hint>{detail}</Hint> : null}
        {children}
      </Column>
      {trailing}
    </Row>
  );
  return (
    <Row style={{ backgroundColor: theme.surface, paddingRight: accessory ? SPACE.xs : 0 }}>
      {touch.onPress ? (
        <Touchable {...touch} style={{ flex: 1 }}>
          {content}
        </Touchable>
      ) : (
        <Column grow>{content}</Column>
      )}
      {accessory}
    </Row>
  );
}

/** A list row that navigates. */
export function LinkRow(props: ListRowProps): ReactNode {
  return <ListRow {...props} trailing={<Icon name="next" color={useTheme().secondaryText} size={20} />} />;
}
