import type { RootState } from '../rootReducer';
import type { Settings } from './settingsSchema';

export function createSettingSelector<Name extends keyof Settings>(
  name: Name,
): (state: RootState) => Settings[Name] {
  return (state) => state.records.settings[name];
}

/** The one external clock that may lead. MIDI clock wins if both settings ask for it. */
export function selectSyncMode({ records: { settings } }: RootState): 'off' | 'link' | 'midiClock' {
  if (settings.midiClock === 'follow') return 'midiClock';
  return settings.syncOn ? 'link' : 'off';
}
