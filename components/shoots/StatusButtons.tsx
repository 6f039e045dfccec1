import type { ReactElement } from "react";

import type { Shoot } from "@/domain/records";
import { canMoveTo } from "@/domain/shoots/status";
import { changeStatus } from "@/store/shootActions";

import { PillButton } from "../PillButton";
import { Row } from "../Stack";

const MOVES = [
  { status: "planned", label: "Restore to planned", done: "Shoot restored" },
  { status: "confirmed", label: "Mark confirmed", done: "Shoot confirmed" },
  { status: "completed", label: "Mark completed", done: "Shoot completed" },
] as const;

export function StatusButtons({ shoot }: { shoot: Shoot }): ReactElement | null {
  const moves = MOVES.filter(({ status }) => canMoveTo(shoot, status));
  if (moves.length === 0) return null;
  return (
    <Row wrap>
      {moves.map(({ status, label, done }) => (
        <PillButton
          key={status}
          grow
          label={label}
          onPress={() => changeStatus(shoot, status, done)}
        />
      ))}
    </Row>
  );
}
