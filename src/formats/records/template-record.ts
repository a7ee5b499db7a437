import * as v from 'valibot';
import { STYLES } from '../../pattern/options';
import { BUILD_ORDERS, type Template } from '../../pattern/template';
import { colors, count, material, recipe, recordId, timestamp } from './fields';
import { gridFromText, gridToText, isGridLike } from './grid-text';
import { recordFormat } from './record';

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
  v.check(
    ({ cells, done, colors: snapshot }) =>
      isGridLike(cells, cells, snapshot.length) && isGridLike(done, cells, 2),
  ),
);

export function templateToJson(template: Template): object {
  return { ...template, cells: gridToText(template.cells), done: gridToText(template.done) };
}

export const templateRecord = recordFormat('template', 1, templateSchema, templateToJson);
