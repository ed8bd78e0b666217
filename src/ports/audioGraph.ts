/** The subset of the Web Audio API that playback uses. Times are in seconds. */

export interface AudioBuffer {
  readonly length: number;
  readonly duration: number;
  readonly numberOfChannels: number;
  getChannelData(channelIndex: number): Float32Array;
  copyToChannel(source: Float32Array<ArrayBuffer>, channelIndex: number): void;
}

export interface AudioParam {
  value: number;
  setValueAtTime(value: number, time: number): unknown;
  linearRampToValueAtTime(value: number, endTime: number): unknown;
  cancelScheduledValues(startTime: number): unknown;
}

export interface AudioNode {
  connect(destination: AudioNode): unknown;
  disconnect(): void;
}

export interface GainNode extends AudioNode {
  readonly gain: AudioParam;
}

export interface BusNode extends AudioNode {
  readonly gain: {
    value: number;
    setTargetAtTime(target: number, startTime: number, timeConstant: number): unknown;
  };
}

export interface BufferSourceNode extends AudioNode {
  buffer: AudioBuffer | null;
  start(time: number, offset: number): void;
  stop(): void;
}

export interface AudioContext {
  readonly currentTime: number;
  readonly sampleRate: number;
  readonly destination: AudioNode;
  createBuffer(channelCount: number, frameCount: number, sampleRate: number): AudioBuffer;
  createBufferSource(): BufferSourceNode;
  createGain(): GainNode;
  createStereoPanner(): AudioNode & { readonly pan: AudioParam };
  createConvolver(): AudioNode & { buffer: AudioBuffer | null; normalize: boolean };
  createWaveShaper(): AudioNode & { curve: Float32Array | null };
}
