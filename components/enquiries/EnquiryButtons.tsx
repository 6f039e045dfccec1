import { type ReactElement, useState } from "react";

import { dayAskedFor, dayWaitedFor, outcomeOf } from "@/domain/enquiries/enquiries";
import { slotsStillOpen } from "@/domain/miniDays/openTimes";
import type { Enquiry } from "@/domain/records";
import type { Day } from "@/domain/time";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useNow } from "@/hooks/useClock";
import { useStudio } from "@/hooks/usePlanner";
import { askAndCloseAsLost, askAndReopen, confirmNotYetBooked } from "@/store/enquiryActions";

import { DaySheet } from "../form/DayField";
import { PillButton } from "../PillButton";
import { Stack } from "../Stack";
import { OfferSlotSheet } from "./OfferSlotSheet";

export function EnquiryButtons({ enquiry }: { enquiry: Enquiry }): ReactElement | null {
  const navigation = useAppNavigation();
  const studio = useStudio();
  const now = useNow();
  const [sheet, setSheet] = useState<"slot" | "day">();
  const close = (): void => setSheet(undefined);
  const outcome = outcomeOf(studio, enquiry);
  const postponedId = enquiry.postponedAs && enquiry.shootId;
  const minis = dayWaitedFor(studio, enquiry, now.today);

  const openEditor = (date?: Day): void =>
    navigation.navigate("NewShoot", { enquiryId: enquiry.id, ...(date && { date }) });

  async function book(): Promise<void> {
    if (postponedId) return navigation.navigate("EditShoot", { id: postponedId, rebook: "yes" });
    if (!(await confirmNotYetBooked(enquiry))) return;
    if (minis && slotsStillOpen(studio, minis, now.instant).length > 0) setSheet("slot");
    else if (dayAskedFor(studio, enquiry)) openEditor();
    else setSheet("day");
  }

  // The way back from a new date is to postpone the shoot again.
  if (postponedId && outcome === "booked") return null;
  if (outcome) return <PillButton label="Reopen" onPress={() => askAndReopen(enquiry)} />;
  return (
    <Stack gap="sm">
      <PillButton main label={postponedId ? "Book a new date" : "Book this shoot"} onPress={book} />
      <PillButton label="Didn't book" onPress={() => askAndCloseAsLost(enquiry)} />
      {sheet === "day" && (
        <DaySheet title="Which day?" chosen="" onPick={openEditor} onClose={close} />
      )}
      {sheet === "slot" && minis && (
        <OfferSlotSheet day={minis} enquiry={enquiry} onClose={close} />
      )}
    </Stack>
  );
}
