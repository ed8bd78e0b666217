import { render, screen } from '@testing-library/react-native';
import type { PlayheadPosition } from '../../src/playback/playhead';
import { BarCursor } from '../../src/ui/controls/BarCursor';
import { PlayheadContext } from '../../src/ui/usePlayhead';
import { createRhythm } from '../support/builders';

const POSITIONS = [{ translateX: 0 }, { translateX: 10 }, null, { translateX: 30 }];

test.each([
  { stepIndex: 3, expectedStyle: { transform: [{ translateX: 0 }] } },
  { stepIndex: 4, expectedStyle: { transform: [{ translateX: 10 }] } },
  { stepIndex: 8, expectedStyle: { opacity: 0 } },
  { stepIndex: 15, expectedStyle: { transform: [{ translateX: 30 }] } },
])(
  'four positions share a bar of 16 steps: step $stepIndex',
  async ({ stepIndex, expectedStyle }) => {
    const position = { bar: { rhythm: createRhythm() }, stepIndex } as PlayheadPosition;
    await render(
      <PlayheadContext value={{ subscribe: () => () => {}, getPosition: () => position }}>
        <BarCursor testID="cursor" positions={POSITIONS} />
      </PlayheadContext>,
    );
    expect(screen.getByTestId('cursor')).toHaveStyle(expectedStyle);
  },
);
