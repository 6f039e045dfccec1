import type { ReactElement } from "react";

import { ShootEditor } from "@/components/shootEditor/ShootEditor";
import { blankBooking } from "@/domain/shoots/bookingForm";
import { firstFreeHour } from "@/domain/shoots/schedule";
import { bookShoot } from "@/domain/shoots/shootEdits";
import { copyToForm, newShootForm } from "@/domain/shoots/shootForm";
import { statusesAfter } from "@/domain/shoots/status";
import { clockAt, dayAt, isDay } from "@/domain/time";
import { useFormats } from "@/hooks/useFormats";
import { useInitialValue } from "@/hooks/useInitialValue";
import { useStudio } from "@/hooks/usePlanner";
import type { RouteProps } from "@/navigation/routes";
import { newId } from "@/services/ids";

export function NewShootScreen({
  navigation,
  route: { params },
}: RouteProps<"NewShoot">): ReactElement {
  const studio = useStudio();
  const formats = useFormats();
  const id = useInitialValue(newId);
  const initial = useInitialValue(() => {
    const original = studio.shoot.get(params?.copyOf);
    const now = new Date();
    if (original) {
      const copy = copyToForm(studio, original, formats, newId);
      return copy.date < dayAt(now) ? { ...copy, date: dayAt(now) } : copy;
    }
    const date = isDay(params?.date) ? params.date : dayAt(now);
    const hour = firstFreeHour(studio, date, date === dayAt(now) ? clockAt(now) : undefined);
    const booking = blankBooking(studio, date, { id: newId(), ...hour });
    return newShootForm(booking, studio.client.get(params?.clientId)?.id ?? "", formats);
  });

  return (
    <ShootEditor
      isNew
      shootId={id}
      initial={initial}
      statuses={statusesAfter(undefined)}
      toEdit={(form, currency) => bookShoot(id, form, currency)}
      onStored={() => navigation.replace("Shoot", { id })}
    />
  );
}
