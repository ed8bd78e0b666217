import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { createSong } from '../support/builders';
import { mountApp, pressByRole } from './support/mountApp';

// Metro bundles the library's `src`, while Jest would load its CommonJS build.
jest.mock('react-native-draggable-flatlist', () => require('react-native-draggable-flatlist/src'));

const SONG = createSong([
  { label: 'Verse', rhythmId: 'batucada' },
  { label: 'Chorus', rhythmId: 'batucada' },
]);

async function openSongList(song = SONG) {
  await mountApp({ 'songs/song-a': song });
  await pressByRole('tab', 'Songs');
}

async function chooseMenuAction(rowName: string, actionName: string) {
  await pressByRole('button', `Options for ${rowName}`);
  await pressByRole('button', actionName);
  await act(() => jest.advanceTimersByTime(100));
}

function listTexts(pattern: RegExp) {
  return screen.getAllByText(pattern).map(({ props }) => props.children);
}

test('the song list follows a duplicate and a move', async () => {
  await openSongList();
  await chooseMenuAction('Song A', 'Duplicate');
  await chooseMenuAction('Song A (2)', 'Move up');
  const [firstButton, secondButton] = screen.getAllByRole('button', { name: /^Options for/ });
  expect(firstButton).toHaveAccessibleName('Options for Song A (2)');
  expect(secondButton).toHaveAccessibleName('Options for Song A');
});

test('the part list follows an addition, a deletion and a move', async () => {
  await openSongList();
  await chooseMenuAction('Song A', 'Open');
  await pressByRole('button', 'Add part');
  await pressByRole('radio', 'Solo');
  await pressByRole('button', 'Add');
  await chooseMenuAction('part 1', 'Delete');
  await pressByRole('button', 'Delete');
  await chooseMenuAction('part 2', 'Move up');
  expect(listTexts(/ · Batucada$/)).toEqual(['Solo · Batucada', 'Chorus · Batucada']);
});

test.each([
  { intervalMs: 200, expectedHeading: 'Song A' },
  { intervalMs: 800, expectedHeading: 'Songs' },
])(
  'two presses $intervalMs ms apart show "$expectedHeading"',
  async ({ intervalMs, expectedHeading }) => {
    await openSongList();
    const row = screen.getByRole('button', { name: /^Song A/ });
    await fireEvent(row, 'press', { timeStamp: 0 });
    await fireEvent(row, 'press', { timeStamp: intervalMs });
    expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
  },
);

test.each(['  ', 'a'.repeat(41)])('the name "%s" is refused', async (name) => {
  await openSongList();
  await chooseMenuAction('Song A', 'Rename');
  await fireEvent.changeText(screen.getByLabelText('Name'), name);
  await pressByRole('button', 'Rename');
  expect(screen.getByRole('alert')).toHaveTextContent('Enter a name of 1 to 40 characters');
});

test('cancelling a typed name asks first', async () => {
  await openSongList();
  await pressByRole('button', 'New song');
  await fireEvent.changeText(screen.getByLabelText('Name'), 'Festa');
  await pressByRole('button', 'Close');
  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

test('a song whose rhythms are all missing can play once a part has a rhythm', async () => {
  await openSongList(createSong([{ rhythmId: 'deleted' }]));
  await chooseMenuAction('Song A', 'Open');
  expect(screen.getByText('Missing rhythm')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Preview' })).toBeDisabled();

  await chooseMenuAction('part 1', 'Edit');
  await pressByRole('button', 'Missing rhythm: choose another');
  await pressByRole('button', /^Batucada ?Samba/);
  await pressByRole('button', 'Save');
  expect(screen.getByRole('button', { name: 'Preview' })).toBeEnabled();
});

test.each(['8 bars = 16 in 2/4', '68 = 136 on a jazz chart'])(
  'the sheet of a bossa nova part shows "%s"',
  async (expectedText) => {
    await openSongList(createSong([{ rhythmId: 'bossa-invertida', bars: 8 }], { tempo: 68 }));
    await chooseMenuAction('Song A', 'Open');
    await chooseMenuAction('part 1', 'Edit');
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

test('deleting the open song returns to the list', async () => {
  await openSongList();
  await chooseMenuAction('Song A', 'Open');
  await pressByRole('button', 'Song options');
  await pressByRole('button', 'Delete');
  await pressByRole('button', 'Delete');
  expect(screen.getByText('No songs yet')).toBeOnTheScreen();
});

test("Android's back button returns from a song to the list", async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await openSongList();
  await chooseMenuAction('Song A', 'Open');
  const [, handleBack] = addListener.mock.lastCall;
  await act(() => expect(handleBack()).toBe(true));
  expect(screen.getByRole('heading', { name: 'Songs' })).toBeOnTheScreen();
});
