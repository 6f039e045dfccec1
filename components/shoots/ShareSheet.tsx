import type { ReactElement } from "react";

import { balanceOf } from "@/domain/payments/balance";
import type { Shoot } from "@/domain/records";
import { isActive } from "@/domain/shoots/status";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useKeepsCalendar } from "@/hooks/usePhoneCalendar";
import { useSetting, useStudio } from "@/hooks/usePlanner";
import { deviceCalendars } from "@/services/phoneCalendar/deviceCalendars";
import { exportCalendar, exportClientCalendar, exportStatement } from "@/store/exportActions";
import { addToCalendar } from "@/store/phoneCalendar/calendarActions";

import { IconRow } from "../IconRow";
import { RowSection } from "../Section";
import { Sheet } from "../Sheet";

export function ShareSheet({ shoot, onClose }: { shoot: Shoot; onClose(): void }): ReactElement {
  const navigation = useAppNavigation();
  const studioName = useSetting("studioName");
  const studio = useStudio();
  const keepsCalendar = useKeepsCalendar();
  const { paidAmount, remaining } = balanceOf(studio, shoot);
  const notice = isActive(shoot) ? "Confirmation" : "Cancellation";
  const closeAnd = (send: (shoot: Shoot) => Promise<void>) => (): void => {
    onClose();
    void send(shoot);
  };

  return (
    <Sheet title="Share" subtitle="Your notes are never included." onClose={onClose}>
      <RowSection title="For the client">
        <IconRow
          icon="calendar"
          title={`${notice} as a calendar file`}
          onPress={closeAnd(exportClientCalendar)}
        />
        <IconRow
          icon="document"
          title={`${isActive(shoot) && paidAmount > 0 && remaining === 0 ? "Receipt" : "Statement"} as PDF`}
          onPress={closeAnd(exportStatement)}
        />
        {!studioName && (
          <IconRow
            icon="storefront"
            title="Add your studio's details"
            detail="For the top of the PDF, and how to pay"
            onPress={() => navigation.navigate("StudioDetails")}
          />
        )}
      </RowSection>
      <RowSection title="For you">
        {deviceCalendars ? (
          isActive(shoot) && (
            <IconRow
              icon="calendar-number"
              title="Add to calendar"
              detail={keepsCalendar ? "A copy, besides the one that Shutterday keeps" : undefined}
              onPress={closeAnd(addToCalendar)}
            />
          )
        ) : (
          <IconRow
            icon="download"
            title="Export to your calendar"
            onPress={closeAnd(exportCalendar)}
          />
        )}
      </RowSection>
    </Sheet>
  );
}
