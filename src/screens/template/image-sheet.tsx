import { useState, type ReactNode } from 'react';
import type { Style } from '../../pattern/options';
import { saveImage, savePixelPerCell } from '../../state/output/exports';
import { Button } from '../../ui/controls/button';
import { ToggleRow } from '../../ui/controls/toggle';
import { GroupCell, Group } from '../../ui/layout/group';
import { Sheet, type Closable } from '../../ui/layout/sheet';
import { StyleChoice } from '../shared/option-rows';
import { useAppDispatch } from '../shared/store-hooks';

export function ImageSheet({ style: shownStyle, onClose }: Closable & { style: Style }): ReactNode {
  const dispatch = useAppDispatch();
  const [style, setStyle] = useState(shownStyle);
  const [withChart, setWithChart] = useState(true);
  const [pixelPerCell, setPixelPerCell] = useState(false);
  const save = (): void => {
    onClose();
    void dispatch(pixelPerCell ? savePixelPerCell() : saveImage(style, withChart));
  };
  return (
    <Sheet
      title="Save image"
      onClose={onClose}
      footer={<Button grow tone="primary" label="Save PNG" onPress={save} />}
    >
      <Group>
        {!pixelPerCell && (
          <>
            <GroupCell>
              <StyleChoice value={style} onChange={setStyle} />
            </GroupCell>
            <ToggleRow title="With the colour chart" value={withChart} onChange={setWithChart} />
          </>
        )}
        <ToggleRow
          title="One pixel a cell"
          detail="For pixel editors. Empty cells are transparent."
          value={pixelPerCell}
          onChange={setPixelPerCell}
        />
      </Group>
    </Sheet>
  );
}
