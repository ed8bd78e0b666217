export const link = {
  name: 'Ableton Link',
  description: 'Play in time with other apps on this device or your network.',
  phoneOnly: 'Ableton Link is in the phone app. In a browser, you can follow MIDI clock instead.',
  peers_zero: 'No other apps found yet',
  peers_one: 'In time with {{count}} other app',
  peers_other: 'In time with {{count}} other apps',
  denied: 'Link is off, because this app is not allowed to reach your local network.',
  openSettings: 'Open system settings',
  syncOff: 'Sync off',
  linkStatus: 'Ableton Link: {{status}}',
  clockWaiting: 'Waiting for MIDI clock',
  clockLocked: 'Following MIDI clock',
} as const;
