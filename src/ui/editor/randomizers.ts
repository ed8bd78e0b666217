import Dices from 'lucide-react-native/icons/dices';
import Shuffle from 'lucide-react-native/icons/shuffle';
import { randomizePattern } from '../../library/randomizers/randomizePattern';
import { randomizeSounds } from '../../library/randomizers/randomizeSounds';
import { applyRandomEdit } from '../../state/editor/editCommands';

export const RANDOMIZERS = [
  { labelKey: 'editor.randomizePattern', icon: Dices, command: applyRandomEdit(randomizePattern) },
  {
    labelKey: 'editor.randomizeSounds',
    icon: Shuffle,
    command: applyRandomEdit((rhythm, _, seed) => randomizeSounds(rhythm, seed)),
  },
] as const;
