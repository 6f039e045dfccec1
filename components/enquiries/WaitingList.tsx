import { type ReactElement, type ReactNode, useState } from "react";

import { clientNameOf } from "@/domain/clients/clientList";
import { askedInWords } from "@/domain/enquiries/enquiriesInWords";
import { waitingListOf } from "@/domain/enquiries/waitingList";
import { slotsStillOpen } from "@/domain/miniDays/openTimes";
import type { Enquiry, MiniDay } from "@/domain/records";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useNow } from "@/hooks/useClock";
import { useSurroundings } from "@/hooks/useSurroundings";
import { dotted, excerpt, spoken } from "@/utils/text";

import { IconRow } from "../IconRow";
import { LinkButton } from "../LinkButton";
import { RowSection } from "../Section";
import { OfferSlotSheet } from "./OfferSlotSheet";

/** It stands under the day's slots, which are its children, and above them once one can be offered. */
export function WaitingList({
  day,
  children,
}: {
  day: MiniDay;
  children: ReactNode;
}): ReactElement {
  const navigation = useAppNavigation();
  const around = useSurroundings();
  const { studio, today } = around;
  const [offeredTo, setOfferedTo] = useState<Enquiry>();
  const hasRoom = slotsStillOpen(studio, day, useNow().instant).length > 0;
  const list = (
    <RowSection title="Waiting list">
      {waitingListOf(studio, day).map((enquiry) => {
        const name = clientNameOf(studio, enquiry);
        return (
          <IconRow
            key={enquiry.id}
            icon="hourglass"
            title={name}
            detail={dotted(askedInWords(enquiry, around), enquiry.notes && excerpt(enquiry.notes))}
            onPress={() => navigation.navigate("Enquiry", { id: enquiry.id })}
            control={
              hasRoom && (
                <LinkButton
                  label="Offer slot"
                  spokenAs={spoken("Offer slot", name)}
                  onPress={() => setOfferedTo(enquiry)}
                />
              )
            }
          />
        );
      })}
      {!hasRoom && day.date >= today && (
        <IconRow
          icon="person-add"
          title="Add to waiting list"
          onPress={() => navigation.navigate("NewEnquiry", { miniDayId: day.id })}
        />
      )}
    </RowSection>
  );
  return (
    <>
      {hasRoom && list}
      {children}
      {!hasRoom && list}
      {offeredTo && (
        <OfferSlotSheet day={day} enquiry={offeredTo} onClose={() => setOfferedTo(undefined)} />
      )}
    </>
  );
}
