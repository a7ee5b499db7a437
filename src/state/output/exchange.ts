import { EXCHANGE_FILES, writeExchange } from '../../formats/exchange/write-exchange';
import { totalOf } from '../../pattern/chart';
import type { ExchangeFormat } from '../../pattern/crafts';
import { withThousands } from '../../pattern/wording';
import { askQuestion } from '../activity/questions';
import type { Choice } from '../activity/slice';
import type { Task } from '../activity/task';
import type { Thunk } from '../root';
import { selectShoppingItems, selectStock } from '../template/selectors';
import { templateExported } from '../template/slice';
import { exportTemplate } from './exports';

export { EXCHANGE_FILES };

type PartScope = 'all' | 'missing';

/** Asks only if stock would change the list, because that stock may be needed for another template. */
function askForPartScope(): Thunk<Promise<PartScope | null>> {
  return async (dispatch, getState) => {
    const items = selectShoppingItems(getState());
    const totalCount = totalOf(items);
    const missingCount = items.reduce((sum, { toBuy }) => sum + toBuy, 0);
    if (missingCount === totalCount) return 'all';
    const choices: Choice<PartScope>[] = [{ id: 'all', label: `All ${withThousands(totalCount)}` }];
    if (missingCount > 0)
      choices.push({ id: 'missing', label: `Only the ${withThousands(missingCount)} missing` });
    const message = `Your stock covers ${withThousands(totalCount - missingCount)} of them.`;
    return dispatch(askQuestion({ title: 'Which parts should the list have?', message, choices }));
  };
}

export function exportExchange(format: ExchangeFormat): Task {
  return async (dispatch, getState) => {
    const scope = EXCHANGE_FILES[format].subtractsStock ? await dispatch(askForPartScope()) : 'all';
    if (scope === null) return;
    const stock = scope === 'missing' ? selectStock(getState()) : null;
    dispatch(templateExported());
    await dispatch(
      exportTemplate(EXCHANGE_FILES[format], (template) =>
        writeExchange(format, template, { stock, done: template.done }),
      ),
    );
  };
}
