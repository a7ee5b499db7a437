import { router, useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactNode } from 'react';
import {
  deleteSavedTemplate,
  duplicateSavedTemplate,
  importLmi,
  openSavedTemplate,
  refreshLibrary,
  renameSavedTemplate,
} from '../../state/library/actions';
import type { TemplateSummary } from '../../state/library/slice';
import type { Task } from '../../state/activity/task';
import { Button } from '../../ui/controls/button';
import { SearchField } from '../../ui/controls/text-field';
import { EmptyState, LoadingIndicator } from '../../ui/feedback';
import { ActionSheet, type SheetAction } from '../../ui/layout/action-sheet';
import { List } from '../../ui/layout/list';
import { NameSheet } from '../../ui/layout/name-sheet';
import { Screen } from '../../ui/layout/screen';
import { Row } from '../../ui/layout/stack';
import { matchesSearch } from '../shared/names';
import { goBack } from '../shared/navigation';
import { NoMatches } from '../shared/no-matches';
import { useAppDispatch, useAppSelector } from '../shared/store-hooks';
import { UnreadableRecords } from '../shared/unreadable-records';
import { BlankSheet } from './blank-sheet';
import { SAVED_ROW_HEIGHT, SavedRow } from './saved-row';

export function SavedScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const { templates, unreadableSessions } = useAppSelector((state) => state.library);
  const [search, setSearch] = useState('');
  const [sheet, setSheet] = useState<ReactNode>(null);
  const closeSheet = (): void => setSheet(null);
  useFocusEffect(useCallback(() => void dispatch(refreshLibrary()), [dispatch]));

  async function openAndNavigate(opening: Task<boolean>): Promise<void> {
    if (await dispatch(opening)) router.navigate('/template');
  }

  function renderRow(item: TemplateSummary): ReactNode {
    const rename = (): void =>
      setSheet(
        <NameSheet
          title="Rename template"
          action="Rename"
          name={item.name}
          onSubmit={(name) => dispatch(renameSavedTemplate(item, name))}
          onClose={closeSheet}
        />,
      );
    const remove = (): unknown => dispatch(deleteSavedTemplate(item));
    const actions: SheetAction[] = [
      { icon: 'edit', title: 'Rename', run: rename },
      { icon: 'duplicate', title: 'Duplicate', run: () => dispatch(duplicateSavedTemplate(item)) },
      { icon: 'delete', title: 'Delete', danger: true, run: remove },
    ];
    const showActions = (): void =>
      setSheet(<ActionSheet title={item.name} groups={[actions]} onClose={closeSheet} />);
    return (
      <SavedRow
        item={item}
        onOpen={() => openAndNavigate(openSavedTemplate(item.file))}
        onRename={rename}
        onDelete={remove}
        onMore={showActions}
      />
    );
  }

  const hasTemplates = Boolean(templates?.items.length);
  const noneYet = (
    <EmptyState
      icon="library"
      title="No saved templates yet"
      message="Create one from a picture and tap Save. It will wait for you here."
    />
  );
  return (
    <Screen title="Saved templates" onBack={goBack} sheet={sheet}>
      {hasTemplates && <SearchField label="Search templates" value={search} onChange={setSearch} />}
      {templates ? (
        <List
          items={
            search
              ? templates.items.filter(({ name, paletteName }) =>
                  matchesSearch(`${name} ${paletteName}`, search),
                )
              : templates.items
          }
          getKey={({ file }) => file}
          render={renderRow}
          itemHeight={SAVED_ROW_HEIGHT}
          empty={hasTemplates ? <NoMatches /> : noneYet}
          footer={<UnreadableRecords records={[...templates.unreadable, ...unreadableSessions]} />}
        />
      ) : (
        <LoadingIndicator label="Finding your templates" />
      )}
      <Row gap="s" pad="m">
        <Button grow icon="import" label="Import LMI" onPress={() => openAndNavigate(importLmi())} />
        <Button
          grow
          icon="blank"
          label="Start blank"
          onPress={() => setSheet(<BlankSheet onClose={closeSheet} />)}
        />
      </Row>
    </Screen>
  );
}
