import type { ReactNode } from 'react';
import { craftOf } from '../../pattern/material';
import { Pager } from '../../ui/controls/pager';
import { Hint } from '../../ui/text';
import type { TemplateProps } from '../shared/with-template';
import type { Build } from './use-build';

export function BoardChoice({
  template,
  build: { boards, position, resumeBuild },
}: TemplateProps & { build: Build }): ReactNode {
  const { board } = craftOf(template.material);
  if (!board || boards.length === 1) return <Hint numberOfLines={2}>Tap a cell to tick it off</Hint>;
  return (
    <Pager
      noun={board[0]}
      index={position.board}
      count={boards.length}
      onChange={(index) => resumeBuild({ board: index })}
    />
  );
}
