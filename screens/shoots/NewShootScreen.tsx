import type { ReactElement } from "react";

import { ShootEditor } from "@/components/shootEditor/ShootEditor";
import { together } from "@/domain/edits";
import { enquiryToShootForm } from "@/domain/enquiries/enquiryBooking";
import { copyPeople } from "@/domain/people/personEdits";
import { dayForCopy, proposedBooking } from "@/domain/shoots/proposals";
import { copyToForm, newShootForm } from "@/domain/shoots/shootForm";
import { statusesAfter } from "@/domain/shoots/status";
import { dayAt, isDay } from "@/domain/time";
import { useFormats } from "@/hooks/useFormats";
import { useInitialValue } from "@/hooks/useInitialValue";
import { useStudio } from "@/hooks/usePlanner";
import type { RouteProps } from "@/navigation/routes";
import { newId } from "@/services/ids";
import { askAboutCopiedSheet } from "@/store/runSheetQuestions";
import { askAndBookShoot, offerToUndoCompletion } from "@/store/shootActions";

export function NewShootScreen({
  navigation,
  route: { params },
}: RouteProps<"NewShoot">): ReactElement {
  const studio = useStudio();
  const formats = useFormats();
  const id = useInitialValue(newId);
  const enquiry = useInitialValue(() => studio.enquiry.get(params?.enquiryId));
  const initial = useInitialValue(() => {
    const original = studio.shoot.get(params?.copyOf);
    const occasion = { studio, formats, now: new Date() };
    if (original)
      return {
        ...copyToForm(studio, original, formats, newId),
        date: dayForCopy(occasion, original),
      };
    const date = isDay(params?.date) ? params.date : dayAt(occasion.now);
    if (enquiry) return enquiryToShootForm(occasion, enquiry, newId(), date);
    const clientId = studio.client.get(params?.clientId)?.id ?? "";
    const booking = proposedBooking(occasion, { date, clientId, slotId: newId() });
    return newShootForm(booking, clientId, formats);
  });

  return (
    <ShootEditor
      isNew
      proposesType={!params?.copyOf && !enquiry?.typeId}
      shootId={id}
      initial={initial}
      statuses={statusesAfter(undefined)}
      toEdit={async (form, currency) =>
        together(
          await askAndBookShoot(
            id,
            await askAboutCopiedSheet(initial, form),
            currency,
            enquiry?.id,
          ),
          copyPeople(params?.copyOf, id, form.clientId),
        )
      }
      confirmation={enquiry && "Enquiry booked"}
      onStored={() => {
        navigation.replace("Shoot", { id });
        offerToUndoCompletion(id);
      }}
    />
  );
}
