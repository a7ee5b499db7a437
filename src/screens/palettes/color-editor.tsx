import { useState, type ReactNode } from 'react';
import { fromHex, toHex } from '../../pattern/color';
import type { PaletteColor } from '../../pattern/palette';
import { colorFaults, type ColorFields } from '../../pattern/palette-rules';
import { isSameData } from '../../pattern/same-data';
import { confirmDiscard } from '../../state/activity/questions';
import { deleteColor, saveColor } from '../../state/palettes/actions';
import { Button } from '../../ui/controls/button';
import { ColorPicker } from '../../ui/controls/color-picker';
import { TextField } from '../../ui/controls/text-field';
import { Sheet, type Closable } from '../../ui/layout/sheet';
import { Column, Row } from '../../ui/layout/stack';
import { Swatch } from '../../ui/swatch';
import { useAppDispatch } from '../shared/store-hooks';
import type { PaletteProps } from './with-palette';

const NEW_COLOR: ColorFields = { code: '', name: '', hex: '#D9583B', quantity: '' };

/** `color` is null when adding a colour. */
export function ColorEditor({
  palette,
  color,
  onClose,
}: PaletteProps & Closable & { color: PaletteColor | null }): ReactNode {
  const dispatch = useAppDispatch();
  const initial = color
    ? { code: color.code, name: color.name, hex: toHex(color), quantity: String(color.quantity ?? '') }
    : NEW_COLOR;
  const [fields, setFields] = useState(initial);
  const [triedSaving, setTriedSaving] = useState(false);
  const faults = colorFaults(
    fields,
    new Set(palette.colors.map(({ code }) => code).filter((code) => code !== color?.code)),
  );
  const rgb = fromHex(faults.hex ? initial.hex : fields.hex.trim());

  const getFieldProps = (
    key: keyof ColorFields,
  ): { value: string; error?: string; onChangeText: (text: string) => void } => ({
    value: fields[key],
    error: triedSaving ? faults[key] : undefined,
    onChangeText: (text) => setFields({ ...fields, [key]: text }),
  });

  function submitColor(): void {
    setTriedSaving(true);
    if (Object.keys(faults).length > 0) return;
    dispatch(saveColor(palette.id, color, fields));
    onClose();
  }
  const removeColor = async (): Promise<unknown> =>
    color && (await dispatch(deleteColor(palette, color))) && onClose();
  const confirmClose = async (): Promise<unknown> =>
    (isSameData(fields, initial) || (await dispatch(confirmDiscard()))) && onClose();

  const buttons = (
    <>
      {color && <Button tone="danger" label="Delete" onPress={removeColor} />}
      <Button grow tone="primary" label="Save colour" onPress={submitColor} />
    </>
  );
  return (
    <Sheet title={color ? 'Edit colour' : 'Add colour'} onClose={confirmClose} footer={buttons}>
      <Row gap="s" style={{ alignItems: 'flex-start' }}>
        <Column grow>
          <TextField label="Code" autoCapitalize="characters" {...getFieldProps('code')} />
        </Column>
        <Column style={{ flex: 2 }}>
          <TextField label="Name" {...getFieldProps('name')} />
        </Column>
      </Row>
      <Row gap="s" style={{ alignItems: 'flex-start' }}>
        <Swatch color={rgb} size={66} />
        <Column grow>
          <TextField label="Hex" autoCapitalize="characters" {...getFieldProps('hex')} />
        </Column>
        <Column grow>
          <TextField label="In stock" inputMode="numeric" placeholder="Any" {...getFieldProps('quantity')} />
        </Column>
      </Row>
      <ColorPicker color={rgb} onChange={(picked) => setFields({ ...fields, hex: toHex(picked) })} />
    </Sheet>
  );
}
