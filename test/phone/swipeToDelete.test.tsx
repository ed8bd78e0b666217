import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { SwipeToDelete } from '../../src/ui/songs/SwipeToDelete';

jest.useFakeTimers();

/** Sends a touch to the row as the responder system does. Returns whether it asked to delete. */
async function swipeRow({ deltaX = 0, deltaY = 0, isEnabled = true }) {
  const onSwipe = jest.fn();
  await render(
    <SwipeToDelete isEnabled={isEnabled} onSwipe={onSwipe}>
      <Text>Verse</Text>
    </SwipeToDelete>,
  );
  const handlers = screen.root!.props;
  const moveEvent = { nativeEvent: { pageX: 200 + deltaX, pageY: 200 + deltaY } };
  await act(() => {
    handlers.onStartShouldSetResponderCapture({ nativeEvent: { pageX: 200, pageY: 200 } });
    if (!handlers.onMoveShouldSetResponderCapture(moveEvent)) return;
    handlers.onResponderGrant(moveEvent);
    handlers.onResponderMove(moveEvent);
    handlers.onResponderRelease(moveEvent);
  });
  return onSwipe.mock.calls.length > 0;
}

test('a swipe to the left asks to delete', async () => {
  expect(await swipeRow({ deltaX: -60, deltaY: 10 })).toBe(true);
});

test.each([
  ['a short swipe', { deltaX: -20 }],
  ['a swipe to the right', { deltaX: 60 }],
  ['a diagonal scroll', { deltaX: -60, deltaY: 80 }],
  ['a swipe of a lifted row', { deltaX: -60, isEnabled: false }],
])('%s deletes nothing', async (_, gesture) => {
  expect(await swipeRow(gesture)).toBe(false);
});
