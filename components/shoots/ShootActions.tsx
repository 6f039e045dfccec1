import { type ReactElement, useState } from "react";

import type { Shoot, ShootStatus } from "@/domain/records";
import { statusesAfter } from "@/domain/shoots/status";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useInitialValue } from "@/hooks/useInitialValue";
import { askAndDeleteShoot, changeStatus } from "@/store/shootActions";

import { PillButton } from "../PillButton";
import { Row } from "../Stack";
import { ShareSheet } from "./ShareSheet";

const MOVES: Record<ShootStatus, { label: string; done: string }> = {
  planned: { label: "Restore to planned", done: "Shoot restored" },
  confirmed: { label: "Mark confirmed", done: "Shoot confirmed" },
  completed: { label: "Mark completed", done: "Shoot completed" },
  cancelled: { label: "Cancel shoot", done: "Shoot cancelled" },
};

const movesFrom = (status: ShootStatus): ShootStatus[] =>
  statusesAfter(status).filter((next) => next !== status);

export function ShootActions({
  shoot,
  onDeleted,
}: {
  shoot: Shoot;
  onDeleted?(): void;
}): ReactElement {
  const navigation = useAppNavigation();
  const [sharing, setSharing] = useState(false);
  const possible = movesFrom(shoot.status);
  // Buttons keep their places while the page is open, or a double tap would press a neighbour.
  const offeredAtFirst = useInitialValue(() => possible);
  const moveButton = (status: ShootStatus): ReactElement => (
    <PillButton
      key={status}
      grow
      label={MOVES[status].label}
      disabled={!possible.includes(status)}
      onPress={() => changeStatus(shoot, status, MOVES[status].done)}
    />
  );

  return (
    <Row wrap>
      {offeredAtFirst.map(moveButton)}
      <PillButton
        grow
        label="Duplicate"
        onPress={() => navigation.navigate("NewShoot", { copyOf: shoot.id })}
      />
      <PillButton grow label="Share" onPress={() => setSharing(true)} />
      {sharing && <ShareSheet shoot={shoot} onClose={() => setSharing(false)} />}
      {possible.filter((status) => !offeredAtFirst.includes(status)).map(moveButton)}
      <PillButton
        grow
        destroys
        label="Delete"
        onPress={async () => (await askAndDeleteShoot(shoot)) && onDeleted?.()}
      />
    </Row>
  );
}
