import Constants from 'expo-constants';
import { useState, type ReactNode } from 'react';
import credits from '../../pattern/built-in/credits.json';
import { GroupCell, Group, LinkRow, ListRow } from '../../ui/layout/group';
import { Screen, ScrollArea } from '../../ui/layout/screen';
import { Sheet } from '../../ui/layout/sheet';
import { Hint, Text } from '../../ui/text';
import { goBack } from '../shared/navigation';

const PRIVACY = [
  'This app collects no data. It has no account, no advertising and no analytics, and it sends nothing anywhere.',
  'Your pictures, templates and palettes stay on this device until you share, print or back them up. A stored picture keeps no location or other metadata.',
  "An iPhone's own backup, to iCloud or a computer, includes this app's files. Android's cloud backup does not.",
].join('\n\n');

const BRANDS =
  "Hama, Perler, Artkal, Nabbi, MARD, LEGO, DMC, Minecraft and the other brands named here are their owners' trademarks. None of them makes or endorses this app.";

const ACCURACY =
  'The values come from public tables and were not checked against real beads, bricks or thread. Finishes other than LEGO’s, and the choice of Minecraft blocks, are model-labelled.';

export function AboutScreen(): ReactNode {
  const [shown, setShown] = useState<(typeof credits)[number] | null>(null);
  const sheet = shown && (
    <Sheet title={shown.source} onClose={() => setShown(null)}>
      <Hint selectable>{shown.notice}</Hint>
    </Sheet>
  );
  return (
    <Screen
      title="About"
      subtitle={`Pixel Bead Pattern Maker ${Constants.expoConfig?.version ?? ''}`}
      onBack={goBack}
      sheet={sheet}
    >
      <ScrollArea>
        <Group title="Privacy">
          <GroupCell>
            <Text>{PRIVACY}</Text>
          </GroupCell>
        </Group>
        <Group title="Brands">
          <GroupCell>
            <Text>{BRANDS}</Text>
          </GroupCell>
        </Group>
        <Group title="Colour tables" note={ACCURACY}>
          {credits.map((credit) => {
            const text = {
              title: credit.covers,
              detail: `${credit.credit}. ${credit.source}, ${credit.licence}.`,
            };
            return credit.notice ? (
              <LinkRow key={credit.source} {...text} onPress={() => setShown(credit)} />
            ) : (
              <ListRow key={credit.source} {...text} />
            );
          })}
        </Group>
        <Group title="Type and icons">
          <ListRow title="Rubik" detail="The Rubik Project Authors, SIL Open Font License 1.1." />
          <ListRow title="DejaVu Sans" detail="Bitstream and the DejaVu team, Bitstream Vera licence." />
          <ListRow title="Lucide" detail="Lucide Contributors, ISC licence." />
        </Group>
      </ScrollArea>
    </Screen>
  );
}
