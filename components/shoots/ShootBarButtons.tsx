import type { ReactElement } from "react";

import { postpone } from "@/domain/enquiries/postponing";
import type { Shoot } from "@/domain/records";
import { canMoveTo } from "@/domain/shoots/status";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { perform } from "@/store/perform";
import { askAndDeleteShoot, changeStatus } from "@/store/shootActions";

import { EditAndMore } from "../page/EditAndMore";

interface ShootBarButtonsProps {
  shoot: Shoot;
  onDeleted?(): void;
}

export function ShootBarButtons({ shoot, onDeleted }: ShootBarButtonsProps): ReactElement {
  const navigation = useAppNavigation();
  return (
    <EditAndMore
      onEdit={() => navigation.navigate("EditShoot", { id: shoot.id })}
      actions={[
        {
          label: "Duplicate",
          icon: "copy",
          onPress: () => navigation.navigate("NewShoot", { copyOf: shoot.id }),
        },
        canMoveTo(shoot, "cancelled") && {
          label: "Postpone, no date yet",
          icon: "hourglass",
          onPress: () => perform(postpone(shoot), "Postponed, and listed under Enquiries"),
        },
        canMoveTo(shoot, "cancelled") && {
          label: "Cancel shoot",
          icon: "close-circle",
          onPress: () => changeStatus(shoot, "cancelled", "Shoot cancelled"),
        },
        {
          label: "Delete",
          icon: "trash",
          destroys: true,
          onPress: async () => (await askAndDeleteShoot(shoot)) && onDeleted?.(),
        },
      ]}
    />
  );
}
