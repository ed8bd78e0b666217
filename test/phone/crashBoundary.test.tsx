import { screen } from '@testing-library/react-native';
import { selectIsPlaying } from '../../src/state/transport/transportSelectors';
import * as grooveControls from '../../src/ui/grooves/GrooveControls';
import { useAppSelector, useSetting } from '../../src/ui/storeHooks';
import * as tempoControl from '../../src/ui/transport/TempoControl';
import { createRhythm } from '../support/builders';
import { mountApp, pressByRole } from './support/mountApp';

const RHYTHM = createRhythm();

// React logs each error that a boundary catches.
jest.spyOn(console, 'error').mockImplementation(() => {});

test('Start over deselects a rhythm that crashes its screen', async () => {
  const spy = jest.spyOn(grooveControls, 'GrooveControls').mockImplementation(function Controls() {
    if (useSetting('rhythmId')[0] === RHYTHM.id) throw new Error('Cannot render the rhythm');
    return <></>;
  });
  await mountApp({ [`rhythms/${RHYTHM.id}`]: RHYTHM, 'settings/rhythmId': RHYTHM.id });
  await pressByRole('button', 'Start over');
  spy.mockRestore();
  expect(screen.getByRole('heading', { name: 'Grooves' })).toBeOnTheScreen();
});

test('Stop stays reachable when the transport bar crashes', async () => {
  jest.spyOn(tempoControl, 'TempoControl').mockImplementation(function Control() {
    if (useAppSelector(selectIsPlaying)) throw new Error('Cannot render while playing');
    return <></>;
  });
  await mountApp();
  await pressByRole('button', 'Play');
  await screen.findByText('This screen ran into a problem');
  await pressByRole('button', 'Stop');
  await pressByRole('button', 'Try again');
  expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
});
