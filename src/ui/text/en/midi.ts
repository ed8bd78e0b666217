const NO_DEVICE = {
  title: 'Connect a MIDI device',
  detail: 'It appears here as soon as you plug it in.',
} as const;

export const midi = {
  devices: {
    title: 'MIDI devices',
    input: 'Inputs',
    output: 'Outputs',
    virtual: 'For other apps on this phone',
    retry: 'Try again',
    bluetooth: 'Pair a Bluetooth device',
    activity: 'Received {{trigger}} on channel {{channel}}',
    noActivity: 'Nothing received yet',
    access: {
      closed: NO_DEVICE,
      open: NO_DEVICE,
      opening: { title: NO_DEVICE.title, detail: 'Allow MIDI if you are asked.' },
      unsupported: {
        title: 'MIDI is not available here',
        detail: 'This browser or phone has no MIDI. Chrome, Edge and Firefox have it.',
      },
      denied: {
        title: 'The browser blocks MIDI',
        detail: 'Allow MIDI devices in this site’s settings, then try again.',
      },
      failed: {
        title: 'MIDI could not start',
        detail: 'Close other programs that use your MIDI devices, then try again.',
      },
    },
  },
  control: {
    title: 'MIDI control',
    channel: 'Input channel',
    omni: 'Omni',
    mode: 'Live Pad MIDI mode',
    modes: { notes: 'Notes', pc: 'Program Change' },
    padLayout: 'Pad notes',
    padLayouts: { standard: 'White keys first', chromatic: 'Chromatic' },
  },
  notes: {
    title: 'MIDI notes',
    soundModule: 'Sound module',
    soundModuleDetail: 'Incoming notes play the sound set, and no longer control the app.',
    out: 'MIDI out',
    outDetail: 'Sends a note for every hit.',
    channel: 'Output channel',
    map: 'Note map',
    maps: { slots: 'By row', generalMidi: 'General MIDI' },
  },
  clock: {
    title: 'MIDI clock',
    modes: { off: 'Off', send: 'Send', follow: 'Follow' },
  },
  latency: {
    label: 'Latency trim',
    value: '{{latencyMs}} ms',
    detail: 'Raise it if the drums sound later than your other gear, as with Bluetooth speakers.',
  },
  learn: {
    title: 'MIDI learn',
    hint: 'Tap an action, then press the key, pad or pedal that should trigger it.',
    soundModuleHint:
      'Tap an action, then press its pedal. Notes trigger nothing while the sound module is on.',
    waiting: 'Press it now…',
    none: 'Not assigned',
    reset: 'Reset {{name}}',
    actions: {
      playOrStop: 'Play or stop',
      introOrEnd: 'Intro or end',
      intro: 'Intro',
      end: 'End',
      fill: 'Fill',
      fillNextChange: 'Fill next change',
      fillEveryChange: 'Fill every change',
      previewSong: 'Preview song',
      nextSong: 'Next song',
    },
  },
} as const;
