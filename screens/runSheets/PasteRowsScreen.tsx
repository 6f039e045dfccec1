import type { ReactElement } from "react";

import { GonePage } from "@/components/page/GonePage";
import { PasteEditor } from "@/components/runSheets/PasteEditor";
import { useInitialValue } from "@/hooks/useInitialValue";
import { useStudio } from "@/hooks/usePlanner";
import type { RouteProps } from "@/navigation/routes";

export function PasteRowsScreen({
  navigation,
  route,
}: RouteProps<"NewRunSheet" | "AddRows">): ReactElement {
  const studio = useStudio();
  const isNew = route.name === "NewRunSheet";
  const list = useInitialValue(() =>
    isNew ? undefined : studio.shootChecklist.get(route.params.id),
  );
  const shoot = useInitialValue(() => studio.shoot.get(isNew ? route.params.id : list?.shootId));
  if (!shoot) return <GonePage thing={isNew ? "shoot" : "run sheet"} />;

  return (
    <PasteEditor
      target={{ shoot, list }}
      onStored={(id) =>
        isNew ? navigation.replace("ShootChecklist", { id }) : navigation.goBack()
      }
    />
  );
}
