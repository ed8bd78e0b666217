import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { createRhythm } from '../support/builders';
import { mountApp, pressByRole } from './support/mountApp';

async function openSavedRhythm() {
  await mountApp({ 'rhythms/rhythm-a': createRhythm() });
  await pressByRole('tab', 'Editor');
  await pressByRole('button', /^Rhythm A/);
}

/** A sheet's button comes after the screen's button of the same name. */
function pressSheetButton(name: string) {
  return fireEvent.press(screen.getAllByRole('button', { name }).at(-1)!);
}

test('a saved rhythm joins the list', async () => {
  await mountApp();
  await pressByRole('tab', 'Editor');
  await pressByRole('button', 'New');
  await pressByRole('button', 'Caixa, step 1: rest');
  await pressByRole('button', 'Save');
  await fireEvent.changeText(screen.getByLabelText('Name'), 'Test');
  await pressSheetButton('Save');
  await pressByRole('button', 'Back');
  expect(screen.getByRole('button', { name: /^Test/ })).toBeOnTheScreen();
});

test('a deleted rhythm leaves the list', async () => {
  await openSavedRhythm();
  await pressByRole('button', 'Rhythm options');
  await pressSheetButton('Delete');
  await pressSheetButton('Delete');
  expect(screen.getByRole('button', { name: 'New' })).toBeOnTheScreen();
  expect(screen.queryByText('Rhythm A')).not.toBeOnTheScreen();
});

test('a screen reader edits the wheel', async () => {
  await openSavedRhythm();
  await pressByRole('radio', 'Pattern wheels');
  await fireEvent(screen.getByTestId('wheel-area'), 'layout', {
    nativeEvent: { layout: { width: 358, height: 400 } },
  });
  const wheel = screen.getByRole('slider', { name: 'Wheel step' });
  for (const actionName of ['increment', 'activate']) {
    await fireEvent(wheel, 'accessibilityAction', { nativeEvent: { actionName } });
  }
  expect(wheel).toHaveAccessibilityValue({ text: 'Caixa, step 2: normal' });
});

test("Android's back button asks before it discards changes", async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await openSavedRhythm();
  await pressByRole('button', 'Caixa, step 2: rest');
  // Android calls the latest listener first.
  const [, handleBackPress] = addEventListener.mock.calls.at(-1)!;
  await act(() => expect(handleBackPress()).toBe(true));
  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});
