import { useState, type ReactNode } from 'react';
import { listSharedFiles, readPalette, type IncomingFile } from '../../state/palettes/exchange';
import { Button } from '../../ui/controls/button';
import { ActionSheet, type SheetAction } from '../../ui/layout/action-sheet';
import { Screen, ScrollArea } from '../../ui/layout/screen';
import { goBack, openPaletteScreen } from '../shared/navigation';
import { PaletteList } from '../shared/palette-choice';
import { useAppDispatch, useAppSelector } from '../shared/store-hooks';
import { UnreadableRecords } from '../shared/unreadable-records';
import { ImportPreview } from './import-preview';

export function PalettesScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const unreadable = useAppSelector((state) => state.palettes.unreadable);
  const [sheet, setSheet] = useState<ReactNode>(null);
  const closeSheet = (): void => setSheet(null);

  async function previewImport(shared?: IncomingFile): Promise<void> {
    const draft = await dispatch(readPalette(shared));
    if (draft) setSheet(<ImportPreview draft={draft} onClose={closeSheet} />);
  }

  async function startImport(): Promise<void> {
    const shared = (await dispatch(listSharedFiles())) ?? [];
    if (shared.length === 0) return previewImport();
    const sharedFileActions = shared.map((file): SheetAction => ({
      icon: 'file',
      title: file.name,
      detail: 'In the shared documents folder',
      run: () => previewImport(file),
    }));
    const browse: SheetAction = { icon: 'import', title: 'Choose another file', run: previewImport };
    setSheet(
      <ActionSheet title="Import a palette" groups={[sharedFileActions, [browse]]} onClose={closeSheet} />,
    );
  }

  return (
    <Screen
      title="Palettes"
      onBack={goBack}
      actions={<Button icon="import" label="Import" onPress={startImport} />}
      sheet={sheet}
    >
      <ScrollArea>
        <UnreadableRecords records={unreadable} />
        <PaletteList onPress={(id) => openPaletteScreen('/palette', id)} />
      </ScrollArea>
    </Screen>
  );
}
