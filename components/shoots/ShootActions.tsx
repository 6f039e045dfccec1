import { type ReactElement, useState } from "react";

import { remove } from "@/domain/edits";
import type { Shoot, ShootStatus } from "@/domain/records";
import { moveToStatus } from "@/domain/shoots/shootEdits";
import { statusesAfter } from "@/domain/shoots/status";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useFormats } from "@/hooks/useFormats";
import { useOpening } from "@/hooks/useOpening";
import { useShootFacts } from "@/hooks/useShootFacts";
import { perform } from "@/store/perform";
import { confirmDelete } from "@/store/questions";

import { Pill } from "../Pill";
import { Inline } from "../Stack";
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
  const formats = useFormats();
  const [sharing, setSharing] = useState(false);
  const { clientName } = useShootFacts(shoot);

  async function askAndDelete(): Promise<void> {
    const which = `${clientName}, ${formats.fullDay(shoot.date)}.`;
    if (!(await confirmDelete("Delete this shoot?", which))) return;
    if (await perform(() => [remove(shoot)], "Shoot deleted")) onDeleted?.();
  }

  const possible = movesFrom(shoot.status);
  // Buttons keep their places while the page is open, or a double tap would press a neighbour.
  const offeredAtFirst = useOpening(() => possible);
  const moveButton = (status: ShootStatus): ReactElement => (
    <Pill
      key={status}
      grow
      label={MOVES[status].label}
      disabled={!possible.includes(status)}
      onPress={() => perform(moveToStatus(shoot, status), MOVES[status].done)}
    />
  );

  return (
    <Inline wrap>
      {offeredAtFirst.map(moveButton)}
      <Pill
        grow
        label="Duplicate"
        onPress={() => navigation.navigate("NewShoot", { copyOf: shoot.id })}
      />
      <Pill grow label="Share" onPress={() => setSharing(true)} />
      {sharing && <ShareSheet shoot={shoot} onClose={() => setSharing(false)} />}
      {possible.filter((status) => !offeredAtFirst.includes(status)).map(moveButton)}
      <Pill grow destroys label="Delete" onPress={askAndDelete} />
    </Inline>
  );
}
