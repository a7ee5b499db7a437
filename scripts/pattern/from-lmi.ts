import { basename } from 'node:path';
import { MAX_LMI_BYTES, readLmi } from '../../src/formats/lmi/read-lmi';
import { BUILT_IN_PALETTES } from '../../src/pattern/built-in/palettes';
import { defaultMaterial } from '../../src/pattern/material';
import type { Palette } from '../../src/pattern/palette';
import type { Pattern } from '../../src/pattern/pattern';
import { readFileWithin } from '../node/files';
import { chooseMaterial, inferCraft } from './choose-material';
import type { Request, Say } from './request';

export function fromLmi(path: string, request: Request, palette: Palette, say: Say): Pattern {
  const pattern = readLmi(readFileWithin(path, MAX_LMI_BYTES), basename(path), [
    palette,
    ...BUILT_IN_PALETTES,
  ]);
  const { style = pattern.style, ...forPictures } = request.options;
  if (Object.keys(forPictures).length > 0)
    say('An LMI file keeps its cells: conversion options apply only to pictures.');
  const material = pattern.paletteId === null ? defaultMaterial(inferCraft(request)) : pattern.material;
  return { ...pattern, style, material: chooseMaterial(material, request) };
}
