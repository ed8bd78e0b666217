export const settings = {
  playback: 'Playback',
  soundSet: 'Sound set',
  soundSetDetail: 'A new rhythm starts with these instruments. Tap one to hear it.',
  currentRhythm: 'Current rhythm',
} as const;
