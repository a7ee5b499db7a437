import * as v from 'valibot';
import { fromHex } from '../../pattern/color';
import { codeAndName, PALETTE_COLORS, type Palette, type PaletteColor } from '../../pattern/palette';
import { COLOR_RULES, type ColorFields } from '../../pattern/palette-rules';
import { isSameName, tidyName, unusedName } from '../../pattern/pattern';
import { Refusal } from '../../pattern/refusal';
import { withKit, type Kit } from '../../pattern/stock';
import { confirmDeletion } from '../activity/questions';
import { noticeShown } from '../activity/slice';
import { createTask, type Task } from '../activity/task';
import type { Thunk } from '../root';
import { changeSettings } from '../settings/actions';
import { createRecordId } from '../storage/record-repository';
import { changeOptions, choosePalette } from '../workspace/recipe-actions';
import { selectOptions } from '../workspace/selectors';
import { findEditablePalette, selectPalette, selectPalettes } from './selectors';
import { paletteChanged, paletteRemoved } from './slice';

type PaletteChange = (palette: Palette) => Partial<Pick<Palette, 'name' | 'craft' | 'colors'>>;

/** The first change to a built-in palette creates a user copy, which receives all later changes. */
export function changePalette(id: string, change: PaletteChange): Thunk {
  return (dispatch, getState) => {
    const original = findEditablePalette(getState(), id);
    if (!original) return;
    const isBuiltIn = original.kind === 'builtin';
    const getCopyName = (): string => unusedName(`${original.name} (custom)`, selectPalettes(getState()));
    const userPalette: Palette = isBuiltIn
      ? { ...original, id: createRecordId(), kind: 'user', sourceId: original.id, name: getCopyName() }
      : original;
    dispatch(paletteChanged({ ...userPalette, ...change(userPalette), updatedAt: new Date().toISOString() }));
    const workspaceUsesBuiltIn = selectOptions(getState()).paletteId === userPalette.sourceId;
    if (isBuiltIn || workspaceUsesBuiltIn) dispatch(choosePalette(userPalette.id));
    if (isBuiltIn && getState().settings.paletteId === original.id)
      void dispatch(changeSettings({ paletteId: userPalette.id }));
  };
}

/** Applies `change` to the colours in `codes`. */
export function changeColors(
  paletteId: string,
  codes: readonly string[],
  change: Partial<PaletteColor>,
): Thunk {
  const chosen = new Set(codes);
  return changePalette(paletteId, ({ colors }) => ({
    colors: colors.map((color) => (chosen.has(color.code) ? { ...color, ...change } : color)),
  }));
}

/** `fields` must be valid. `original` is null for a new colour. */
export function saveColor(paletteId: string, original: PaletteColor | null, fields: ColorFields): Thunk {
  const { hex, ...inputName } = v.parse(v.object(COLOR_RULES), fields);
  const change = { ...inputName, ...fromHex(hex) };
  if (original) return changeColors(paletteId, [original.code], change);
  return changePalette(paletteId, ({ colors }) => ({ colors: [{ ...change, enabled: true }, ...colors] }));
}

export function deleteColor(palette: Palette, color: PaletteColor): Task<boolean> {
  return createTask("Couldn't delete this colour", async ({ dispatch }) => {
    if (palette.colors.length <= PALETTE_COLORS.min)
      throw new Refusal(`A palette needs at least ${PALETTE_COLORS.min} colours.`);
    if (!(await dispatch(confirmDeletion(codeAndName(color), 'Saved templates keep their own colours.'))))
      return false;
    dispatch(
      changePalette(palette.id, ({ colors }) => ({
        colors: colors.filter(({ code }) => code !== color.code),
      })),
    );
    return true;
  });
}

export function renamePalette(palette: Palette, inputName: string): Task<boolean> {
  return createTask("Couldn't rename this palette", async ({ dispatch, getState }) => {
    const name = tidyName(inputName, palette.name);
    const isTaken = selectPalettes(getState()).some(
      (other) => other.id !== palette.id && isSameName(other.name, name),
    );
    if (isTaken) throw new Refusal('Another palette has that name.');
    dispatch(changePalette(palette.id, () => ({ name })));
    return true;
  });
}

export function addKit(paletteId: string, kit: Kit): Thunk {
  return (dispatch, getState) => {
    dispatch(changePalette(paletteId, ({ colors }) => ({ colors: withKit(colors, kit) })));
    dispatch(choosePalette(findEditablePalette(getState(), paletteId)?.id ?? paletteId));
    dispatch(changeOptions({ onlyPresent: true, withinStock: true }));
    dispatch(
      noticeShown({
        tone: 'success',
        title: `Added ${kit.number} ${kit.name}`,
        detail: '“Stay within my stock” is now on.',
      }),
    );
  };
}

export function deletePalette({ id, name }: Palette): Task<boolean> {
  return createTask("Couldn't delete this palette", async ({ dispatch, getState, services }) => {
    if (
      !(await dispatch(
        confirmDeletion(`“${name}”`, 'Its stock goes with it. Saved templates keep their own colours.'),
      ))
    )
      return false;
    await services.enqueueStorageJob(async () => {
      const file = getState().palettes.items.find(({ palette }) => palette.id === id)?.file;
      if (file) await services.palettes.removeRecord(file);
      dispatch(paletteRemoved(id));
    });
    const paletteId = selectPalette(getState(), id).id;
    if (selectOptions(getState()).paletteId === id) dispatch(choosePalette(paletteId));
    if (getState().settings.paletteId === id) await dispatch(changeSettings({ paletteId }));
    return true;
  });
}
