import * as v from 'valibot';
import { EMPTY } from '../../pattern/cells';
import { STYLES } from '../../pattern/options';
import { BUILD_ORDERS, type Template } from '../../pattern/template';
import { colors, count, material, recipe, recordId, timestamp } from './fields';
import { gridFromText, gridToText } from './grid-text';
import { recordFormat } from './record';

function hasValidColorIndices(template: Template): boolean {
  return template.cells.every((row) => Math.max(...row) < template.colors.length);
}

/** `done` must have the size of `cells`, and only a filled cell can be ticked. */
function hasValidTicks({ cells, done }: Template): boolean {
  if (done.length !== cells.length || done[0].length !== cells[0].length) return false;
  return done.every((row, y) => row.every((tick, x) => tick === 0 || (tick === 1 && cells[y][x] !== EMPTY)));
}

export const templateSchema: v.GenericSchema<unknown, Template> = v.pipe(
  v.object({
    name: v.string(),
    createdAt: timestamp,
    paletteName: v.string(),
    paletteId: v.nullable(v.string()),
    material,
    style: v.picklist(STYLES),
    source: v.nullable(v.object({ pictureId: recordId, recipe })),
    handEdited: v.boolean(),
    buildPosition: v.object({ board: count, order: v.picklist(BUILD_ORDERS), step: count }),
    bought: v.array(v.string()),
    stockDeducted: v.boolean(),
    colors,
    symbols: v.array(v.string()),
    cells: gridFromText,
    done: gridFromText,
  }),
  v.check((template) => hasValidColorIndices(template) && hasValidTicks(template)),
);

export function templateToJson(template: Template): object {
  return { ...template, cells: gridToText(template.cells), done: gridToText(template.done) };
}

export const templateRecord = recordFormat('template', 1, templateSchema, templateToJson);
