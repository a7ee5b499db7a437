import { craftOf, type Material } from '../../pattern/material';
import { hasQuantities } from '../../pattern/stock';
import { EXCHANGE_FILES, exportExchange } from '../../state/output/exports';
import { selectStock } from '../../state/template/selectors';
import type { SheetAction } from '../../ui/layout/action-sheet';
import { useAppDispatch, useAppSelector } from './store-hooks';

/** Returns an export action for each exchange format of the material's craft. */
export function useExchangeActions(material: Material): SheetAction[] {
  const dispatch = useAppDispatch();
  const stock = useAppSelector(selectStock);
  const hasCountedStock = stock !== null && hasQuantities(stock);
  return craftOf(material).exchangeFormats.map((format) => ({
    icon: 'export',
    title: `Export ${EXCHANGE_FILES[format].label}`,
    detail:
      hasCountedStock && EXCHANGE_FILES[format].subtractsStock
        ? 'Leaves out what you have in stock'
        : undefined,
    run: () => dispatch(exportExchange(format)),
  }));
}
