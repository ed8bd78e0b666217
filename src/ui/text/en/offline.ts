export const offline = {
  title: 'Offline use',
  states: {
    checking: 'Checking the offline copy…',
    unavailable: 'This browser cannot keep the app for offline use here.',
    downloading: 'Downloading the sounds: {{percent}}%',
    interrupted: 'The download stopped. The app needs the internet until it finishes.',
    storageFull: 'There is no room for the sounds. Free about 60 MB on this device.',
    ready: 'Ready to play offline, with every sound.',
    updateWaiting: 'Ready to play offline. A new version has been downloaded.',
  },
  resume: 'Continue the download',
  update: 'Restart and update',
  updateHints: {
    idle: 'Otherwise it updates after you close the app.',
    playing: 'Stop playing to update.',
    unsaved: 'Restarting now would lose the changes that could not be saved.',
    activating: 'Updating…',
    activated: 'Restarting…',
    refused: 'Close the app’s other tabs and windows, then try again.',
  },
  persistent: 'The browser has agreed to keep the sounds and your work.',
  notPersistent:
    'The browser may still clear the sounds and your work. To keep them, install the app from the browser’s menu, and make a backup.',
} as const;
