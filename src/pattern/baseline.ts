const SHAPE_OR_SMALL_LETTER = /^[\u25a0-\u25ff\u2b00-\u2b1faæɐαeəœgmɯɱnrɹuʉμyɣπσωжχρη]$/;
const ARROW_OR_OPERATOR = /^[+=<>±÷\u2190-\u22ff]$/;

/**
 * How far below the middle of a line or cell to put the baseline, as a share of the font size. DejaVu Sans centres
 * its shapes and operators lower than its capitals, which shows when one stands alone in a cell.
 */
export function baselineDrop(text: string): number {
  if (SHAPE_OR_SMALL_LETTER.test(text)) return 0.26;
  return ARROW_OR_OPERATOR.test(text) ? 0.32 : 0.36;
}
