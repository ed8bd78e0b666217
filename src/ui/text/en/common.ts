export const common = {
  cancel: 'Cancel',
  close: 'Close',
  back: 'Back',
  delete: 'Delete',
  save: 'Save',
  export: 'Export',
  share: 'Share',
  off: 'Off',
  decrease: 'Decrease: {{label}}',
  increase: 'Increase: {{label}}',
  missingRhythm: 'Missing rhythm',
  bars_one: '{{count}} bar',
  bars_other: '{{count}} bars',
  /** For lines that have no room for the whole word in Portuguese. */
  shortBars_one: '{{count}} bar',
  shortBars_other: '{{count}} bars',
  name: {
    label: 'Name',
    invalid: 'Enter a name of 1 to {{max}} characters',
  },
  discard: {
    title: 'Discard changes?',
    message: 'What you entered has not been saved.',
    confirm: 'Discard',
  },
  tabs: {
    grooves: 'Grooves',
    songs: 'Songs',
    pads: 'Live Pads',
    editor: 'Editor',
    settings: 'Settings',
  },
  banks: {
    samba: 'Samba',
    bossaNova: 'Bossa Nova',
    forro: 'Forró',
    afro: 'Afro',
    marcha: 'Marcha',
    folclore: 'Folclore',
    drumset: 'Drumset',
    user: 'User',
    favourites: 'Favourites',
  },
  notices: {
    dismiss: 'Dismiss',
    retry: 'Retry',
    saveFailed: {
      title: 'Could not save',
      detail: 'Storage is full. Your changes are kept while the app is open.',
    },
    storageBlocked: {
      title: 'This browser blocks storage',
      detail: 'Nothing is kept after you close the page. Allow site data to save your work.',
    },
    damagedRecords: {
      title_one: '{{count}} saved item is damaged',
      title_other: '{{count}} saved items are damaged',
      detail: 'Everything else opened. The damaged data was set aside, not erased.',
    },
    newerRecords: {
      title_one: '{{count}} saved item needs a newer version',
      title_other: '{{count}} saved items need a newer version',
      detail: 'Update the app to see all your work.',
    },
    sampleLoadFailed: {
      title: 'Could not load {{instrument}}',
      detail: 'The other sounds play on. Play tries again.',
    },
    audioBlocked: {
      title: 'Tap anywhere to turn on the sound',
      detail: 'The browser keeps a page silent until you touch it.',
    },
    audioUnavailable: {
      title: 'No sound output',
      detail: 'A call or another app may be using it. Press Play to try again.',
    },
  },
} as const;
