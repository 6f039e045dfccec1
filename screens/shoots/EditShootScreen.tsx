import type { ReactElement } from "react";

import { GonePage } from "@/components/page/GonePage";
import { ShootEditor } from "@/components/shootEditor/ShootEditor";
import { rebookingForm } from "@/domain/enquiries/postponing";
import type { Shoot } from "@/domain/records";
import { openShoot } from "@/domain/shoots/shootEdits";
import { statusesAfter } from "@/domain/shoots/status";
import { useToday } from "@/hooks/useClock";
import { useFormats } from "@/hooks/useFormats";
import { useInitialValue } from "@/hooks/useInitialValue";
import { useStudio } from "@/hooks/usePlanner";
import type { RouteProps } from "@/navigation/routes";
import { newId } from "@/services/ids";
import { askAboutInvoices } from "@/store/billingActions";
import { currentStudio } from "@/store/planner";
import { askAndChangeShoot } from "@/store/shootActions";

export function EditShootScreen({ navigation, route }: RouteProps<"EditShoot">): ReactElement {
  const studio = useStudio();
  const formats = useFormats();
  const opened = useInitialValue(() => openShoot(studio, route.params.id, formats));
  const today = useToday();
  const rebooking = useInitialValue(
    () => route.params.rebook && opened && rebookingForm(studio, opened, today),
  );
  // Of the new shoot, should this one's time go to another client.
  const heirId = useInitialValue(newId);
  if (!opened) return <GonePage thing="shoot" />;

  async function leave(before: Shoot): Promise<void> {
    const outdated = await askAboutInvoices(before);
    if (rebooking) navigation.popTo("Shoot", { id: before.id });
    else if (navigation.isFocused()) navigation.goBack();
    if (currentStudio().shoot.get(heirId)) navigation.navigate("Shoot", { id: heirId });
    if (outdated) navigation.navigate("NewInvoice", { id: before.id, replaces: outdated.id });
  }

  return (
    <ShootEditor
      isNew={false}
      shootId={opened.shoot.id}
      title={rebooking && "Book a new date"}
      confirmation={rebooking && "Shoot booked again"}
      initial={rebooking ?? opened.form}
      statuses={statusesAfter(rebooking ? undefined : opened.shoot.status)}
      toEdit={(form, currency) => askAndChangeShoot(opened, form, currency, heirId)}
      onStored={() => void leave(opened.shoot)}
    />
  );
}
