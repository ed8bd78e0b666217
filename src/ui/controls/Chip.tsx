import type { ReactElement } from 'react';
import { Button, type ButtonProps } from './Button';

interface ChipProps extends ButtonProps {
  isSelected: boolean;
}

/** One option of a single choice. Its parent has the role `radiogroup`. */
export function Chip({ isSelected, ...props }: ChipProps): ReactElement {
  return (
    <Button
      role="radio"
      aria-checked={isSelected}
      shape="pill"
      tone={isSelected ? 'accent' : 'neutral'}
      {...props}
    />
  );
}
