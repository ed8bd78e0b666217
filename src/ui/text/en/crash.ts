export const crash = {
  title: 'This screen ran into a problem',
  detail:
    'Your saved rhythms and songs are safe. If it keeps happening, Start over closes the rhythm or song that was open.',
  retry: 'Try again',
  reset: 'Start over',
  sheetTitle: 'Could not open this',
  sheetDetail: 'Check your connection and try again. If it keeps happening, reopen the app.',
} as const;
