export const settings = {
  tempoSync: 'Tempo and sync',
  soundSet: 'Sound set',
  soundSetDetail:
    'The sound module plays these instruments, and a new rhythm starts with them. Tap one to hear it.',
  currentRhythm: 'Current rhythm',
  language: {
    title: 'Language',
    device: 'Automatic',
    loadFailed: 'Could not load this language. Go online and open the app again.',
  },
} as const;
