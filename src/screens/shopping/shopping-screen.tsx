import { useState, type ReactNode } from 'react';
import { codeAndName } from '../../pattern/palette';
import { describeNeed, describeShopping, describeVariant, type ShoppingItem } from '../../pattern/shopping';
import { capitalized } from '../../pattern/wording';
import { shareShoppingCsv, shareShoppingText } from '../../state/output/exports';
import { selectShoppingItems } from '../../state/template/selectors';
import { templateChanged } from '../../state/template/slice';
import { Button } from '../../ui/controls/button';
import { CheckMark } from '../../ui/controls/toggle';
import { Banner, EmptyState } from '../../ui/feedback';
import { ActionSheet, type SheetAction } from '../../ui/layout/action-sheet';
import { GroupTitle, ListRow } from '../../ui/layout/group';
import { List } from '../../ui/layout/list';
import { Screen } from '../../ui/layout/screen';
import { Swatch } from '../../ui/swatch';
import { joinDetails } from '../shared/names';
import { goBackToTemplate } from '../shared/navigation';
import { useAppDispatch, useAppSelector } from '../shared/store-hooks';
import { useExchangeActions } from '../shared/use-exchange-actions';
import { withTemplate, type TemplateProps } from '../shared/with-template';
import { ShoppingBasis } from './shopping-basis';

function ShoppingList({ template }: TemplateProps): ReactNode {
  const dispatch = useAppDispatch();
  const [sharing, setSharing] = useState(false);
  const { bought, material } = template;
  const items = useAppSelector(selectShoppingItems);

  const renderRow = (item: ShoppingItem): ReactNode => {
    const { code } = item.color;
    const checked = bought.includes(code);
    return (
      <ListRow
        role="checkbox"
        checked={checked}
        title={codeAndName(item.color)}
        detail={capitalized(describeNeed(item, material))}
        leading={<Swatch color={item.color} />}
        trailing={<CheckMark on={checked} />}
        onPress={() =>
          dispatch(
            templateChanged({
              bought: checked ? bought.filter((other) => other !== code) : [...bought, code],
            }),
          )
        }
      />
    );
  };
  const share: SheetAction[] = [
    { icon: 'share', title: 'Share as text', run: () => dispatch(shareShoppingText()) },
    { icon: 'file', title: 'Share as CSV', run: () => dispatch(shareShoppingCsv()) },
  ];
  const exchange = useExchangeActions(material);
  return (
    <Screen
      title="Shopping list"
      subtitle={joinDetails(template.paletteName, describeVariant(material))}
      onBack={goBackToTemplate}
      actions={<Button icon="share" label="Share" onPress={() => setSharing(true)} />}
      sheet={
        sharing && (
          <ActionSheet title="Share the list" groups={[share, exchange]} onClose={() => setSharing(false)} />
        )
      }
    >
      {template.stockDeducted && (
        <Banner message="This is finished and taken out of your stock. The list is for making it again." />
      )}
      <List
        items={items}
        getKey={({ index }) => String(index)}
        render={renderRow}
        header={
          <GroupTitle>
            {describeShopping(
              items.filter(({ color }) => !bought.includes(color.code)),
              material,
            )}
          </GroupTitle>
        }
        footer={<ShoppingBasis template={template} />}
        empty={
          <EmptyState
            icon="shopping"
            title="The template is blank"
            message="Draw something, and its colours appear here."
          />
        }
      />
    </Screen>
  );
}

export const ShoppingScreen = withTemplate(ShoppingList);
