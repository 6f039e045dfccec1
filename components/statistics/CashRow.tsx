import type { ReactElement } from "react";

import { clientNameOf } from "@/domain/clients/clientList";
import { shootInWords } from "@/domain/shoots/shootList";
import { effectOf, type Movement, natureInWords } from "@/domain/statistics/cash";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useFormats } from "@/hooks/useFormats";
import { useStudio } from "@/hooks/usePlanner";
import type { ShootSelection } from "@/hooks/useShootSelection";
import { dotted } from "@/utils/text";

import { DatedRow } from "../shoots/DatedRow";

interface CashRowProps {
  movement: Movement;
  selection: ShootSelection;
}

/** A payment or a refund leads to its shoot, and an expense to its editor. */
export function CashRow({ movement, selection }: CashRowProps): ReactElement | null {
  const navigation = useAppNavigation();
  const studio = useStudio();
  const formats = useFormats();
  const common = { day: movement.date, amount: formats.money(effectOf(movement)) };
  const nature = natureInWords(movement);
  if (movement.kind === "expense") {
    return (
      <DatedRow
        {...common}
        title={movement.category}
        about={dotted(nature, movement.note ?? shootInWords(studio, movement.shootId, formats))}
        onPress={() => navigation.navigate("EditExpense", { id: movement.id })}
      />
    );
  }
  const shoot = studio.shoot.get(movement.shootId);
  if (!shoot) return null;
  return (
    <DatedRow
      {...common}
      title={clientNameOf(studio, shoot)}
      about={dotted(nature, movement.method)}
      selected={shoot.id === selection.selectedId}
      onPress={() => selection.open(shoot.id)}
    />
  );
}
