import { craftOf, type Material } from '../../pattern/material';
import { EXCHANGE_FILES, exportExchange } from '../../state/output/exchange';
import type { SheetAction } from '../../ui/layout/action-sheet';
import { useAppDispatch } from './store-hooks';

/** Returns an export action for each exchange format of the material's craft. */
export function useExchangeActions(material: Material): SheetAction[] {
  const dispatch = useAppDispatch();
  return craftOf(material).exchangeFormats.map((format) => ({
    icon: 'export',
    title: `Export ${EXCHANGE_FILES[format].label}`,
    run: () => dispatch(exportExchange(format)),
  }));
}
