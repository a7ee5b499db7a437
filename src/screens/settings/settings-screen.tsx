import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { COLUMNS } from '../../pattern/cells';
import { METHODS } from '../../pattern/options';
import { GRID_EVERY, UNDO_DEPTH, type Settings } from '../../pattern/settings';
import { backUpLibrary, restoreLibrary } from '../../state/library/backup';
import { selectPalette } from '../../state/palettes/selectors';
import { changeSettings, resetSettings } from '../../state/settings/actions';
import { selectSettings } from '../../state/settings/slice';
import { NumberRow } from '../../ui/controls/number-row';
import { SegmentedRow } from '../../ui/controls/segmented';
import { ToggleRow } from '../../ui/controls/toggle';
import { GroupCell, Group, LinkRow, ListRow } from '../../ui/layout/group';
import { Screen, ScrollArea } from '../../ui/layout/screen';
import { UnitsRow } from '../shared/material-rows';
import { METHOD_NAMES } from '../shared/names';
import { goBack } from '../shared/navigation';
import { ColorLimitRows, DitherRows, StyleChoice } from '../shared/option-rows';
import { ChosenPaletteRow, PaletteSheet } from '../shared/palette-choice';
import { PaperRow } from '../shared/paper-row';
import { useAppDispatch, useAppSelector } from '../shared/store-hooks';
import { useSetting } from '../shared/use-setting';

export function SettingsScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);
  const palette = useAppSelector((state) => selectPalette(state, settings.paletteId));
  const [choosingPalette, setChoosingPalette] = useState(false);
  const change = (changed: Partial<Settings>): unknown => dispatch(changeSettings(changed));
  const sheet = choosingPalette && (
    <PaletteSheet
      chosenId={palette.id}
      onPress={(paletteId) => change({ paletteId })}
      onClose={() => setChoosingPalette(false)}
    />
  );
  return (
    <Screen title="Settings" onBack={goBack} sheet={sheet}>
      <ScrollArea>
        <Group title="Your library" note="A backup also moves your work to another phone or browser.">
          <LinkRow
            icon="colors"
            title="Palettes"
            detail="Edit, import, and record your stock"
            onPress={() => router.navigate('/palettes')}
          />
          <ListRow
            icon="backup"
            title="Back up"
            detail="Templates, pictures and palettes in one file"
            onPress={() => dispatch(backUpLibrary())}
          />
          <ListRow
            icon="restore"
            title="Restore a backup"
            detail="Adds to what is here, and overwrites nothing"
            onPress={() => dispatch(restoreLibrary())}
          />
        </Group>
        <Group title="Each new picture starts with">
          <ChosenPaletteRow palette={palette} onPress={() => setChoosingPalette(true)} />
          <NumberRow label="Columns" range={COLUMNS} {...useSetting('columns')} />
          <GroupCell>
            <StyleChoice {...useSetting('style')} />
          </GroupCell>
          <SegmentedRow
            label="Method"
            choices={METHODS}
            getLabel={(method) => METHOD_NAMES[method]}
            {...useSetting('method')}
          />
          <ColorLimitRows options={settings} onChange={change} />
          <DitherRows options={settings} onChange={change} />
        </Group>
        <Group title="Printing">
          <PaperRow />
          <ToggleRow title="Codes in the cells" {...useSetting('showCodes')} />
        </Group>
        <Group title="General">
          <UnitsRow />
          <NumberRow label="Grid lines every" range={GRID_EVERY} {...useSetting('gridEvery')} />
          <NumberRow
            label="Undo depth"
            detail="In the Workspace"
            range={UNDO_DEPTH}
            {...useSetting('undoDepth')}
          />
        </Group>
        <Group>
          <ListRow icon="reset" title="Reset defaults" onPress={() => dispatch(resetSettings())} />
          <LinkRow icon="info" title="About" onPress={() => router.navigate('/about')} />
        </Group>
      </ScrollArea>
    </Screen>
  );
}
