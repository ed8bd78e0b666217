import { nanoid } from '@reduxjs/toolkit';
import { useId, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { Slider, type SliderProps } from '../../controls/Slider';

interface EditSliderProps extends Omit<SliderProps, 'onChange'> {
  /** `undoGroupId` is the same for every change of one drag. */
  onChange(value: number, undoGroupId: string): void;
}

export function EditSlider({ onChange, ...props }: EditSliderProps): ReactElement {
  const undoGroupIdRef = useRef(useId());

  function startUndoGroup(): boolean {
    undoGroupIdRef.current = nanoid();
    return false;
  }

  return (
    <View onStartShouldSetResponderCapture={startUndoGroup}>
      <Slider {...props} onChange={(value) => onChange(value, undoGroupIdRef.current)} />
    </View>
  );
}
