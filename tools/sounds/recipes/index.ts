import type { Recipes } from '../synth/voice';
import { DRUM_KIT_RECIPES } from './drumKit';
import { LOW_DRUM_RECIPES } from './lowDrums';
import { METAL_RECIPES } from './metals';
import { PANDEIRO_RECIPES } from './pandeiros';
import { SHAKER_RECIPES } from './shakers';
import { SKIN_RECIPES } from './skins';
import { WOOD_RECIPES } from './woods';

export const RECIPES: Recipes = {
  ...LOW_DRUM_RECIPES,
  ...PANDEIRO_RECIPES,
  ...SKIN_RECIPES,
  ...METAL_RECIPES,
  ...SHAKER_RECIPES,
  ...WOOD_RECIPES,
  ...DRUM_KIT_RECIPES,
};
