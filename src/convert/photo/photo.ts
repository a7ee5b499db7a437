import type { Pixels } from '../../pattern/geometry';
import type { Work } from '../../pattern/work';
import { classic } from '../classic';
import type { Inks } from '../inks';

export function photo(averaged: Pixels, inks: Inks): Work<Int16Array> {
  return classic(averaged, inks);
}
