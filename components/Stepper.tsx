import type { ReactElement, ReactNode } from "react";

import { RoundButton } from "./RoundButton";
import { Row } from "./Stack";

interface StepperProps {
  /** Names the arrows: "Previous month", "Next month". */
  unit: string;
  onStep(step: 1 | -1): void;
  children: ReactNode;
}

export function Stepper({ unit, onStep, children }: StepperProps): ReactElement {
  return (
    <Row apart gap="xs">
      <RoundButton label={`Previous ${unit}`} icon="chevron-back" onPress={() => onStep(-1)} />
      {children}
      <RoundButton label={`Next ${unit}`} icon="chevron-forward" onPress={() => onStep(1)} />
    </Row>
  );
}
