import type { ReactElement } from "react";

import { GonePage } from "@/components/page/GonePage";
import { ShootEditor } from "@/components/shootEditor/ShootEditor";
import { openShoot } from "@/domain/shoots/shootEdits";
import { statusesAfter } from "@/domain/shoots/status";
import { useFormats } from "@/hooks/useFormats";
import { useInitialValue } from "@/hooks/useInitialValue";
import { useStudio } from "@/hooks/usePlanner";
import type { RouteProps } from "@/navigation/routes";
import { newId } from "@/services/ids";
import { currentStudio } from "@/store/planner";
import { askAndChangeShoot } from "@/store/shootActions";

export function EditShootScreen({ navigation, route }: RouteProps<"EditShoot">): ReactElement {
  const studio = useStudio();
  const formats = useFormats();
  const opened = useInitialValue(() => openShoot(studio, route.params.id, formats));
  // Of the new shoot, should this one's time go to another client.
  const heirId = useInitialValue(newId);
  if (!opened) return <GonePage thing="shoot" />;

  return (
    <ShootEditor
      isNew={false}
      shootId={opened.shoot.id}
      initial={opened.form}
      statuses={statusesAfter(opened.shoot.status)}
      toEdit={(form, currency) => askAndChangeShoot(opened, form, currency, heirId)}
      onStored={() => {
        navigation.goBack();
        if (currentStudio().shoot.get(heirId)) navigation.navigate("Shoot", { id: heirId });
      }}
    />
  );
}
