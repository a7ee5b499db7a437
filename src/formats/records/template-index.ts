import * as v from 'valibot';
import { sizeOf } from '../../pattern/cells';
import { percentDone, progressOf } from '../../pattern/progress';
import type { Template } from '../../pattern/template';
import { recordFormat } from './record';

const summary = v.object({
  file: v.string(),
  name: v.string(),
  createdAt: v.string(),
  columns: v.number(),
  rows: v.number(),
  paletteName: v.string(),
  percentDone: v.number(),
  pictureId: v.nullable(v.string()),
});

/** What the list shows of a saved template. A file never changes, so neither does its summary. */
export type TemplateSummary = v.InferOutput<typeof summary>;

export function summarize(file: string, template: Template): TemplateSummary {
  const { name, createdAt, paletteName, cells, source } = template;
  return {
    file,
    name,
    createdAt,
    ...sizeOf(cells),
    paletteName,
    percentDone: percentDone(progressOf(template)),
    pictureId: source?.pictureId ?? null,
  };
}

export const templateIndex = recordFormat<TemplateSummary[]>(
  'template-index',
  1,
  v.pipe(
    v.object({ summaries: v.array(summary) }),
    v.transform(({ summaries }) => summaries),
  ),
  (summaries) => ({ summaries }),
);
