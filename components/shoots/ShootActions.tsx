import { type ReactElement, useState } from "react";

import type { Shoot, ShootStatus } from "@/domain/records";
import { statusesAfter } from "@/domain/shoots/status";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useOpening } from "@/hooks/useOpening";
import { askAndDeleteShoot, changeStatus } from "@/store/shootActions";

import { TermsSheet } from "../followUp/TermsSheet";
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
  const [sheet, setSheet] = useState<"share" | "terms">();
  const closeSheet = (): void => setSheet(undefined);
  const possible = movesFrom(shoot.status);
  // Buttons keep their places while the page is open, or a double tap would press a neighbour.
  const offeredAtFirst = useOpening(() => possible);
  const moveButton = (status: ShootStatus): ReactElement => (
    <Pill
      key={status}
      grow
      label={MOVES[status].label}
      disabled={!possible.includes(status)}
      onPress={() => changeStatus(shoot, status, MOVES[status].done)}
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
      <Pill grow label="Share" onPress={() => setSheet("share")} />
      <Pill grow label="Due dates" onPress={() => setSheet("terms")} />
      <Pill
        grow
        label="Add expense"
        onPress={() => navigation.navigate("NewExpense", { shootId: shoot.id })}
      />
      {sheet === "share" && <ShareSheet shoot={shoot} onClose={closeSheet} />}
      {sheet === "terms" && <TermsSheet shoot={shoot} onClose={closeSheet} />}
      {possible.filter((status) => !offeredAtFirst.includes(status)).map(moveButton)}
      <Pill
        grow
        destroys
        label="Delete"
        onPress={async () => (await askAndDeleteShoot(shoot)) && onDeleted?.()}
      />
    </Inline>
  );
}
