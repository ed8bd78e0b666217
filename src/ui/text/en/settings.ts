export const settings = {
  tempoSync: 'Tempo and sync',
  soundSet: 'Sound set',
  soundSetDetail:
    'The sound module plays these instruments, and a new rhythm starts with them. Tap one to hear it.',
  currentRhythm: 'Current rhythm',
} as const;
