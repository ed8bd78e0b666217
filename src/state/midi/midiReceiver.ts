import {
  findAction,
  getMessageTrigger,
  VALUE_CONTROLS,
  type MidiAction,
  type MidiTrigger,
} from '../../midi/controlMap';
import type { MidiMessage } from '../../midi/message';
import type { Player } from '../../playback/player';
import type { AppStore } from '../rootReducer';
import { OMNI_CHANNEL } from '../settings/settingsSchema';
import { performAction, pickSoundSet, setControlValue } from './controlCommands';
import { ControlThrottle } from './controlThrottle';
import { learnTrigger } from './midiCommands';
import { selectSoundModuleNotes } from './soundModuleSelectors';

/** From this value on, a controller counts as a pressed switch. */
const SWITCH_ON_VALUE = 64;

/** Turns channel messages into sounds and commands. */
export class MidiReceiver {
  private readonly throttle = new ControlThrottle((control, value) =>
    this.store.dispatch(setControlValue(control, value)),
  );
  private readonly controllerValues = new Map<number, number>();

  constructor(
    private readonly store: AppStore,
    private readonly player: Player,
  ) {}

  handleMessage(message: MidiMessage): void {
    const { records, midi, transport } = this.store.getState();
    const { midiInChannel, midiMode, soundModuleOn } = records.settings;
    const trigger = getMessageTrigger(message);
    if (!trigger || (midiInChannel !== OMNI_CHANNEL && midiInChannel !== message.channel)) return;
    if (trigger.type !== 'controller') this.throttle.flushValues();
    const isPress = trigger.type !== 'controller' || this.trackSwitch(message);

    if (midi.learningAction) return this.learnTrigger(midi.learningAction, trigger);
    if (trigger.type === 'note' && soundModuleOn) return this.playNote(message);

    const action = findAction(trigger, records.settings, transport.activeTab === 'songs');
    if (action) {
      if (isPress) this.store.dispatch(performAction(action));
    } else if (trigger.type === 'controller') {
      const control = VALUE_CONTROLS.get(trigger.number);
      if (control) this.throttle.setValue(control, message.data2);
    } else if (trigger.type === 'program' && midiMode === 'notes') {
      this.store.dispatch(pickSoundSet(trigger.number));
    }
  }

  private playNote({ data1: noteNumber, data2: velocity, timestamp }: MidiMessage): void {
    const rowSound = selectSoundModuleNotes(this.store.getState())[noteNumber];
    if (rowSound) this.player.notes.playNote(rowSound, velocity, timestamp);
  }

  /** Many controllers send Bank Select before each Program Change, so that is never learned. */
  private learnTrigger(action: MidiAction, trigger: MidiTrigger): void {
    const control = trigger.type === 'controller' && VALUE_CONTROLS.get(trigger.number);
    if (control !== 'rhythm' && control !== 'bank')
      this.store.dispatch(learnTrigger(action, trigger));
  }

  /**
   * Returns true for a press. A pedal that sweeps presses once, on its way past the middle. One that
   * sends no release repeats its value.
   */
  private trackSwitch({ data1: controller, data2: value }: MidiMessage): boolean {
    const previousValue = this.controllerValues.get(controller) ?? 0;
    this.controllerValues.set(controller, value);
    return value >= SWITCH_ON_VALUE && (previousValue < SWITCH_ON_VALUE || previousValue === value);
  }
}
