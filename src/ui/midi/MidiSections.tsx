import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState, type ReactElement } from 'react';
import { MIDI_MODES, PAD_LAYOUTS } from '../../midi/controlMap';
import { CHANNEL_COUNT } from '../../midi/message';
import { NOTE_MAP_IDS } from '../../midi/noteMap';
import { OMNI_CHANNEL } from '../../state/settings/settingsSchema';
import { Button } from '../controls/Button';
import { ChoiceField } from '../controls/ChoiceField';
import { StepperSlider } from '../controls/StepperSlider';
import { Switch } from '../controls/Switch';
import { SettingsSection } from '../settings/SettingsSection';
import { useSetting } from '../storeHooks';
import { useTranslation } from '../text/useTranslation';
import { MidiDevices } from './MidiDevices';
import { MidiLearnSheet } from './MidiLearnSheet';

export function MidiSections(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SettingsSection title={t('midi.devices.title')}>
        <MidiDevices />
      </SettingsSection>
      <SettingsSection title={t('midi.control.title')}>
        <ControlSettings />
      </SettingsSection>
      <SettingsSection title={t('midi.notes.title')}>
        <NoteSettings />
      </SettingsSection>
    </>
  );
}

function ControlSettings(): ReactElement {
  const { t } = useTranslation();
  const [channel, setChannel] = useSetting('midiInChannel');
  const [midiMode, setMidiMode] = useSetting('midiMode');
  const [padLayout, setPadLayout] = useSetting('padLayout');
  const [isLearnOpen, setIsLearnOpen] = useState(false);
  return (
    <>
      <StepperSlider
        label={t('midi.control.channel')}
        min={OMNI_CHANNEL}
        max={CHANNEL_COUNT}
        value={channel}
        valueText={channel === OMNI_CHANNEL ? t('midi.control.omni') : undefined}
        onChange={setChannel}
      />
      <ChoiceField
        label={t('midi.control.mode')}
        values={MIDI_MODES}
        getValueLabel={(mode) => t(`midi.control.modes.${mode}`)}
        value={midiMode}
        onChange={setMidiMode}
      />
      {midiMode === 'notes' && (
        <ChoiceField
          label={t('midi.control.padLayout')}
          values={PAD_LAYOUTS}
          getValueLabel={(layout) => t(`midi.control.padLayouts.${layout}`)}
          value={padLayout}
          onChange={setPadLayout}
        />
      )}
      <Button
        label={t('midi.learn.title')}
        icon={ListChecks}
        onPress={() => setIsLearnOpen(true)}
      />
      {isLearnOpen && <MidiLearnSheet onClose={() => setIsLearnOpen(false)} />}
    </>
  );
}

function NoteSettings(): ReactElement {
  const { t } = useTranslation();
  const [soundModuleOn, setSoundModuleOn] = useSetting('soundModuleOn');
  const [midiOutOn, setMidiOutOn] = useSetting('midiOutOn');
  const [channel, setChannel] = useSetting('midiOutChannel');
  const [noteMapId, setNoteMapId] = useSetting('noteMapId');
  return (
    <>
      <Switch
        label={t('midi.notes.soundModule')}
        detail={t('midi.notes.soundModuleDetail')}
        value={soundModuleOn}
        onChange={setSoundModuleOn}
      />
      <Switch
        label={t('midi.notes.out')}
        detail={t('midi.notes.outDetail')}
        value={midiOutOn}
        onChange={setMidiOutOn}
      />
      <StepperSlider
        label={t('midi.notes.channel')}
        min={1}
        max={CHANNEL_COUNT}
        value={channel}
        onChange={setChannel}
      />
      <ChoiceField
        label={t('midi.notes.map')}
        values={NOTE_MAP_IDS}
        getValueLabel={(id) => t(`midi.notes.maps.${id}`)}
        value={noteMapId}
        onChange={setNoteMapId}
      />
    </>
  );
}
