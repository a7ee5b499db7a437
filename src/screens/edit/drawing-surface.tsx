import { useEffect, useRef, type ReactNode } from 'react';
import { EMPTY } from '../../pattern/cells';
import { lineBetween } from '../../pattern/edits/paint';
import type { Point } from '../../pattern/geometry';
import { codeAndName } from '../../pattern/palette';
import { editTemplate, paintDraft } from '../../state/template/editing';
import { draftCellsChanged } from '../../state/template/slice';
import type { StrokePhase } from '../../ui/input/use-touches';
import { Column } from '../../ui/layout/stack';
import { Hint, Text, TIGHT_TEXT_SCALE } from '../../ui/text';
import { LoosePiecesButtons, useLoosePieces } from '../shared/loose-pieces';
import { useAppDispatch, useAppSelector } from '../shared/store-hooks';
import { TemplateGrid } from '../shared/template-grid';
import type { TemplateProps } from '../shared/with-template';
import type { Tool } from './tools';

interface DrawingSurfaceProps extends TemplateProps {
  tool: Tool;
  color: number;
  onPickColor: (index: number) => void;
}

export function DrawingSurface({ template, tool, color, onPickColor }: DrawingSurfaceProps): ReactNode {
  const dispatch = useAppDispatch();
  const loose = useLoosePieces(template);

  const stroke = useRef<Point[]>([]);
  // Kept in the store, because React renders store updates synchronously and local state a frame later.
  const draftCells = useAppSelector((state) => state.template.draftCells);
  useEffect(() => () => void dispatch(draftCellsChanged(null)), [dispatch]);
  const isDrawingTool = tool.name === 'Pencil' || tool.name === 'Eraser';
  const strokeValue = tool.name === 'Eraser' ? EMPTY : color;

  function onStroke(phase: StrokePhase, cell: Point): void {
    if (phase === 'move') {
      const points = lineBetween(stroke.current.at(-1) ?? cell, cell);
      stroke.current.push(...points);
      dispatch(paintDraft(points, strokeValue));
      return;
    }
    if (phase === 'end')
      dispatch(editTemplate({ kind: 'paint', points: stroke.current, color: strokeValue }));
    stroke.current = [];
    dispatch(draftCellsChanged(null));
  }

  function onPressCell(cell: Point): void {
    const pressed = template.cells[cell.y][cell.x];
    if (isDrawingTool) dispatch(editTemplate({ kind: 'paint', points: [cell], color: strokeValue }));
    if (tool.name === 'Fill') dispatch(editTemplate({ kind: 'fill', at: cell, color }));
    if (tool.name === 'Pick' && pressed !== EMPTY) onPickColor(pressed);
  }

  const caption = (
    <Column grow>
      <Text variant="strong" numberOfLines={1} maxFontSizeMultiplier={TIGHT_TEXT_SCALE}>
        {codeAndName(template.colors[color])}
      </Text>
      <Hint numberOfLines={1} maxFontSizeMultiplier={TIGHT_TEXT_SCALE}>
        {tool.hint}
      </Hint>
    </Column>
  );
  return (
    <TemplateGrid
      pattern={{ ...template, cells: draftCells ?? template.cells }}
      marks={loose?.marks}
      caption={loose ? <LoosePiecesButtons loose={loose} /> : caption}
      onPressCell={onPressCell}
      onStroke={isDrawingTool ? onStroke : undefined}
    />
  );
}
