import type { ReactNode } from 'react';
import { sizeOf } from '../../pattern/cells';
import type { Point } from '../../pattern/geometry';
import { selectLabels } from '../../state/template/selectors';
import { Column } from '../../ui/layout/stack';
import { Swatch } from '../../ui/swatch';
import { Hint, Text } from '../../ui/text';
import { describeCell } from '../shared/names';
import { useAppSelector } from '../shared/store-hooks';
import { useRealSize } from '../shared/use-real-size';
import type { TemplateProps } from '../shared/with-template';

/** Limits font scaling so that two lines fit without resizing the grid. */
const TEXT_SCALE = 1.15;

/** Describes `cell`, or the finished size if `cell` is null. */
export function CellCaption({ template, cell }: TemplateProps & { cell: Point | null }): ReactNode {
  const labels = useAppSelector(selectLabels);
  const realSize = useRealSize(sizeOf(template.cells), template.material);
  if (!cell)
    return (
      <Hint numberOfLines={2} maxFontSizeMultiplier={TEXT_SCALE}>
        {realSize.replace(' · ', '\n')}
      </Hint>
    );
  const index = template.cells[cell.y]?.[cell.x];
  const { position, content } = describeCell(template, cell);
  return (
    <>
      {template.colors[index] && <Swatch size={32} color={template.colors[index]} label={labels[index]} />}
      <Column grow>
        <Text variant="strong" numberOfLines={1} maxFontSizeMultiplier={TEXT_SCALE}>
          {content}
        </Text>
        <Hint numberOfLines={1} maxFontSizeMultiplier={TEXT_SCALE}>
          {position}
        </Hint>
      </Column>
    </>
  );
}
