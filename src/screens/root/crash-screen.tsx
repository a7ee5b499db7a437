import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '../../ui/controls/button';
import { EmptyState } from '../../ui/feedback';
import { Column } from '../../ui/layout/stack';
import { useTheme } from '../../ui/theme';

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  return (
    <Column grow style={{ backgroundColor: useTheme().background }}>
      <EmptyState
        icon="warning"
        title="Something went wrong"
        message={`Your stored work is untouched. (${error.message})`}
      >
        <Button tone="primary" label="Try again" onPress={retry} />
      </EmptyState>
    </Column>
  );
}
