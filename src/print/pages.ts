import type { Rect } from '../pattern/geometry';
import type { Page, Steps } from '../pattern/page';
import { getColorName } from '../pattern/palette';
import type { Pattern } from '../pattern/pattern';
import type { Layout, PrintOptions } from '../pattern/print-options';
import { assignSymbols, cellLabels } from '../pattern/symbols';
import { finish, type Runner, type Work } from '../pattern/work';
import { makeJob, type Job, type PageMap, type PagePlan } from './job';
import { boardPages } from './layouts/boards';
import { planCover, type Cover } from './layouts/cover';
import { planStandardPages } from './layouts/standard';
import { planStitchPages } from './layouts/stitch';
import { drawLettering, type DrawText } from './lettering';
import { PAPER, TYPE } from './paper';
import { drawFooter, drawHeader } from './parts/margins';
import { makeSheet, type Sheet } from './sheet';

export interface LayoutTools {
  drawText: DrawText;
  run: Runner;
}

interface Printout {
  job: Job;
  cover: Cover;
  /** Page 2 onwards. */
  plans: PagePlan[];
  map: PageMap;
}

const CHART_PAGES: Record<Layout, (job: Job) => Iterable<PagePlan>> = {
  standard: planStandardPages,
  boards: boardPages,
  stitch: planStitchPages,
};

/** Planning is too small a part of making a PDF to show as progress. */
function* planPrintout(pattern: Pattern, options: PrintOptions): Work<Printout> {
  const job = makeJob(pattern, options);
  yield 0;
  const cover = planCover(job);
  const plans = [...cover.keyPages];
  const map = new Map<Rect, number>();
  for (const plan of CHART_PAGES[options.layout](job)) {
    const pageNumber = 1 + plans.push(plan);
    if (plan.area && !map.has(plan.area)) map.set(plan.area, pageNumber);
    yield 0;
  }
  return { job, cover, plans, map };
}

function* labelsOf({ pattern, options, chart }: Job): Work<string[]> {
  yield 0;
  return options.layout === 'stitch' ? assignSymbols(pattern, chart) : cellLabels(pattern, chart);
}

function userTexts({ pattern, chart }: Job): { text: string; size: number }[] {
  const names = [pattern.paletteName, ...chart.flatMap(({ color }) => [color.code, getColorName(color)])];
  return [
    { text: pattern.name, size: TYPE.title.size },
    ...names.map((text) => ({ text, size: TYPE.body.size })),
  ];
}

/** Throws a `Refusal` where the layout cannot be made. */
export function countPages(pattern: Pattern, options: PrintOptions): number {
  return 1 + finish(planPrintout(pattern, options)).plans.length;
}

/** Every page, ready to be drawn on any canvas. Throws a `Refusal` where the layout cannot be made. */
export async function layOutPages(
  pattern: Pattern,
  options: PrintOptions,
  tools: LayoutTools,
): Promise<Page[]> {
  const { job, cover, plans, map } = await tools.run(planPrintout(pattern, options));
  const labels = await tools.run(labelsOf(job));
  const lettering = await drawLettering(userTexts(job), tools.drawText);
  const pageCount = 1 + plans.length;

  function* drawPage(sheet: Sheet, index: number): Steps {
    if (index === 0) {
      yield* cover.draw(sheet, map);
    } else {
      yield* drawHeader(sheet, job, plans[index - 1], map);
      yield* plans[index - 1].drawBody(sheet);
    }
    drawFooter(sheet, job, index + 1, pageCount);
  }

  return Array.from({ length: pageCount }, (_, index) => ({
    ...PAPER[options.paperSize],
    draw: (canvas) => drawPage(makeSheet(canvas, lettering, labels), index),
  }));
}
