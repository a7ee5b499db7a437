import type { ReactNode } from 'react';
import { EmptyState } from '../../ui/feedback';

export function NoMatches(): ReactNode {
  return <EmptyState icon="search" title="Nothing matches" message="Try fewer letters." />;
}
