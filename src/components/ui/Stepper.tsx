import type { ReactNode } from 'react';

import { CircleButton } from './CircleButton';
import { Row } from './Stack';

type StepperProps = {
  value: number;
  min: number;
  max: number;
  decrementLabel: string;
  incrementLabel: string;
  onChange: (value: number) => void;
};

export function Stepper({
  value,
  min,
  max,
  decrementLabel,
  incrementLabel,
  onChange,
}: StepperProps): ReactNode {
  return (
    <Row gap="sm">
      <CircleButton
        icon="remove"
        label={decrementLabel}
        isDisabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <CircleButton
        icon="add"
        label={incrementLabel}
        isDisabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </Row>
  );
}
