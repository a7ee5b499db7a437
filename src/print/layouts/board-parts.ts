import { sizeOf } from '../../pattern/cells';
import type { ColorCount } from '../../pattern/chart';
import type { Rect } from '../../pattern/geometry';
import { boardsOf } from '../../pattern/material';
import { Refusal } from '../../pattern/refusal';
import { splitIntoTiles } from '../../pattern/tiles';
import { capitalized } from '../../pattern/wording';
import { chartOfArea, type Job } from '../job';
import { POINTS_PER_MM } from '../paper';
import { fittedPitch, plotOf, roomForCells, type Plot } from '../parts/rulings';
import { evenPart } from '../shapes';
import { ROOMY_PITCH } from './board-cells';

/** A board, or as much of one as fits on the paper. */
export interface BoardPart {
  name: string;
  /** Reaches past the pattern where the board does. */
  plot: Plot;
  /** The pattern's cells within the plot. */
  area: Rect;
  chart: ColorCount[];
}

/** For the ruler and a few rows of the key. */
const ROOM_BELOW = 110;

/** In reading order, leaving out those with nothing on them. */
export function* boardParts(job: Job): Generator<BoardPart> {
  const { body, craft, pattern } = job;
  const { boardCells, pitchMm } = pattern.material;
  if (craft.board === null || boardCells === null) {
    throw new Refusal('This pattern is not made on boards. Choose another layout.');
  }
  const room = roomForCells(body, ROOM_BELOW);
  const pitch =
    pitchMm === null
      ? Math.max(ROOMY_PITCH, Math.floor(fittedPitch({ width: boardCells, height: boardCells }, room)))
      : pitchMm * POINTS_PER_MM;
  if (pitch > Math.min(room.width, room.height)) {
    throw new Refusal(`At a pitch of ${pitchMm} mm, one ${craft.piece[0]} is larger than the paper.`);
  }

  const size = sizeOf(pattern.cells);
  const boards = boardsOf(size, pattern.material);
  const cellsWithin = (length: number): number => evenPart(boardCells, Math.floor(length / pitch));
  const parts = splitIntoTiles(
    { columns: boardCells, rows: boardCells },
    { columns: cellsWithin(room.width), rows: cellsWithin(room.height) },
  );
  const noun = capitalized(craft.board[0]);

  for (const [boardIndex, board] of boards.entries()) {
    for (const [partIndex, { width, height, ...part }] of parts.entries()) {
      const x = board.x + part.x;
      const y = board.y + part.y;
      const area = {
        x,
        y,
        width: Math.min(width, size.columns - x),
        height: Math.min(height, size.rows - y),
      };
      const chart = chartOfArea(job, area);
      if (chart.length === 0) continue;
      const partName = parts.length > 1 ? `, part ${partIndex + 1} of ${parts.length}` : '';
      const name = `${noun} ${boardIndex + 1} of ${boards.length}${partName}`;
      yield { name, plot: plotOf({ x, y, width, height }, pitch, body), area, chart };
    }
  }
}
