import { useMemo, type ReactNode } from 'react';
import { sizeOf } from '../../pattern/cells';
import { chartOf, describeChart } from '../../pattern/chart';
import { describeFinishedSize, type Material } from '../../pattern/material';
import { describeShortage } from '../../pattern/shopping';
import { NOTHING_IN_FRAME } from '../../state/template/creating';
import { selectOptions, selectPicture, selectWorkspacePalette } from '../../state/workspace/selectors';
import type { Preview } from '../../state/workspace/slice';
import { Column } from '../../ui/layout/stack';
import { Hint, Text, TIGHT_TEXT_SCALE } from '../../ui/text';
import { DARK, SPACE } from '../../ui/theme';
import { joinDetails, METHOD_NAMES } from '../shared/names';
import { useAppSelector } from '../shared/store-hooks';

function describePreview(preview: Preview | null, material: Material): { summary?: string; error?: string } {
  if (!preview) return { summary: 'Matching colours…' };
  if ('error' in preview) return preview;
  const { cells, missingPieces } = preview.conversion;
  const chart = chartOf(preview.conversion);
  if (chart.length === 0) return { error: NOTHING_IN_FRAME };
  const error = missingPieces > 0 ? describeShortage(missingPieces, material) : undefined;
  return { summary: describeChart(sizeOf(cells), chart, material), error };
}

export function PreviewSummary(): ReactNode {
  const preview = useAppSelector((state) => state.workspace.preview);
  const isCurrent = useAppSelector((state) => state.workspace.previewIsCurrent);
  const options = useAppSelector(selectOptions);
  const paletteName = useAppSelector((state) => selectWorkspacePalette(state).name);
  const kind = useAppSelector((state) => selectPicture(state)?.facts.kind ?? 'photo');
  const units = useAppSelector((state) => state.settings.units);
  const { summary, error } = useMemo(
    () => describePreview(preview, options.material),
    [preview, options.material],
  );
  const method =
    options.method === 'automatic' ? `Automatic: ${METHOD_NAMES[kind]}` : METHOD_NAMES[options.method];
  const line = { centered: true, maxFontSizeMultiplier: TIGHT_TEXT_SCALE };
  return (
    <Column
      role="status"
      aria-label="Preview"
      aria-busy={!isCurrent}
      pad="xs"
      style={{
        minHeight: 46,
        justifyContent: 'center',
        paddingHorizontal: SPACE.m,
        backgroundColor: DARK.background,
      }}
    >
      {summary && (
        <Text {...line} variant="strong" tone={isCurrent ? 'text' : 'secondaryText'} numberOfLines={1}>
          {summary}
        </Text>
      )}
      {error ? (
        <Hint {...line} tone="danger">
          {error}
        </Hint>
      ) : (
        <Hint {...line} numberOfLines={1}>
          {joinDetails(paletteName, method, describeFinishedSize(options, options.material, units))}
        </Hint>
      )}
    </Column>
  );
}
