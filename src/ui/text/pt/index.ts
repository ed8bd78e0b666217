import type { en } from '../en';
import type { Translation } from '../translation';
import { audio } from './audio';
import { common } from './common';
import { crash } from './crash';
import { editor } from './editor';
import { exporting } from './exporting';
import { grooves } from './grooves';
import { importing } from './importing';
import { link } from './link';
import { midi } from './midi';
import { offline } from './offline';
import { pads } from './pads';
import { practice } from './practice';
import { settings } from './settings';
import { sharing } from './sharing';
import { songs } from './songs';
import { strokes } from './strokes';
import { transport } from './transport';

export const pt: Translation<typeof en> = {
  audio,
  common,
  crash,
  editor,
  exporting,
  grooves,
  importing,
  link,
  midi,
  offline,
  pads,
  practice,
  settings,
  sharing,
  songs,
  strokes,
  transport,
};
