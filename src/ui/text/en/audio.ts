export const audio = {
  title: 'Audio',
  deviceOutput: 'Sound goes to the device output',
  connected: {
    audiobus: 'Sound goes to Audiobus',
    interAppAudio: 'Sound goes to an Inter-App Audio host',
  },
  offered: {
    audiobus: 'To send it to another app, add this one in Audiobus or an Inter-App Audio host.',
    interAppAudio: 'To send it to another app, add this one in an Inter-App Audio host.',
    playbackCapture: 'Apps that you allow to record the screen or its sound can also capture it.',
  },
  bufferSize: 'Buffer size',
  bufferInUse: 'Buffer size: {{frameCount}} frames ({{milliseconds}} ms)',
  bufferOption: '{{frameCount}} frames',
  automatic: 'Auto',
  bufferHint: 'A smaller buffer responds sooner. Choose a larger one if the sound crackles.',
  bufferOverridden: 'The system or another audio app has set a different size for now.',
  bufferFixed: 'The system chooses the size.',
} as const;
