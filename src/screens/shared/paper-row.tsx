import type { ReactNode } from 'react';
import { PAPER_SIZES } from '../../pattern/print-options';
import { SegmentedRow } from '../../ui/controls/segmented';
import { useSetting } from './use-setting';

export function PaperRow(): ReactNode {
  return <SegmentedRow label="Paper" choices={PAPER_SIZES} getLabel={String} {...useSetting('paperSize')} />;
}
