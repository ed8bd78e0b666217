import type { AudioContext, AudioNode, BusNode } from '../ports/audioGraph';
import type { AudioOutput } from '../ports/audioOutput';
import { createRoomImpulse } from './roomImpulse';
import { createSoftClipCurve, SOFT_CLIP_INPUT_RANGE } from './softClip';

export const MAX_VOLUME = 127;

/** Reverb level relative to the dry signal, at reverb 100. */
const MAX_REVERB_GAIN = 0.45;
const LEVEL_SMOOTHING_SECONDS = 0.008;

export interface MixerLevels {
  /** 0 to `MAX_VOLUME`. */
  masterVolume: number;
  /** 0 to 100. */
  reverb: number;
}

export interface RowChannel {
  /** Equal for voices that can damp one another. */
  key: string;
  pan: number;
}

interface PanBus {
  node: AudioNode;
  voiceCount: number;
}

/** Pan buses -> mix -> (dry + reverb) -> master volume -> soft clipper -> destination. */
export class Mixer {
  private readonly context: AudioContext;
  private readonly mix: BusNode;
  private readonly reverbSend: BusNode;
  private readonly master: BusNode;
  /** By pan position. */
  private readonly panBuses = new Map<number, PanBus>();

  constructor(output: AudioOutput, levels: MixerLevels) {
    this.context = output.context;
    this.mix = output.createBus();
    this.reverbSend = output.createBus();
    this.master = output.createBus();
    this.reverbSend.gain.value = getReverbGain(levels);
    this.master.gain.value = getMasterGain(levels);

    const reverb = this.context.createConvolver();
    reverb.normalize = false;
    reverb.buffer = createRoomImpulse(this.context);
    const softClipper = this.context.createWaveShaper();
    softClipper.curve = createSoftClipCurve();

    this.mix.connect(this.master);
    this.mix.connect(this.reverbSend);
    this.reverbSend.connect(reverb);
    reverb.connect(this.master);
    this.master.connect(softClipper);
    softClipper.connect(this.context.destination);
  }

  setLevels(levels: MixerLevels): void {
    const now = this.context.currentTime;
    this.reverbSend.gain.setTargetAtTime(getReverbGain(levels), now, LEVEL_SMOOTHING_SECONDS);
    this.master.gain.setTargetAtTime(getMasterGain(levels), now, LEVEL_SMOOTHING_SECONDS);
  }

  /** Each call must be paired with `releasePanBus`. */
  acquirePanBus(pan: number): AudioNode {
    const bus = this.panBuses.get(pan) ?? this.createPanBus(pan);
    bus.voiceCount++;
    return bus.node;
  }

  releasePanBus(pan: number): void {
    const bus = this.panBuses.get(pan)!;
    bus.voiceCount--;
    if (bus.voiceCount > 0) return;
    bus.node.disconnect();
    this.panBuses.delete(pan);
  }

  private createPanBus(pan: number): PanBus {
    const panner = this.context.createStereoPanner();
    panner.pan.value = pan;
    panner.connect(this.mix);
    const bus = { node: panner, voiceCount: 0 };
    this.panBuses.set(pan, bus);
    return bus;
  }
}

/** Volume follows the square law that General MIDI recommends for controller 7. */
export function getVolumeGain({ masterVolume }: MixerLevels): number {
  return (masterVolume / MAX_VOLUME) ** 2;
}

function getMasterGain(levels: MixerLevels): number {
  return getVolumeGain(levels) / SOFT_CLIP_INPUT_RANGE;
}

export function getReverbGain({ reverb }: MixerLevels): number {
  return (reverb / 100) * MAX_REVERB_GAIN;
}
