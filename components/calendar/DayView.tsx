import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { size, space } from "@/constants/theme";
import { openEnquiriesOn } from "@/domain/enquiries/enquiries";
import { isBusy, planOf } from "@/domain/shoots/schedule";
import type { Day } from "@/domain/time";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useToday } from "@/hooks/useClock";
import { useFormats } from "@/hooks/useFormats";
import { useStudio } from "@/hooks/usePlanner";
import { counted, dotted } from "@/utils/text";

import { EnquiryRow } from "../enquiries/EnquiryRow";
import { RowCard } from "../FlatCard";
import { NothingHere } from "../NothingHere";
import { ScrollPage } from "../page/ScrollPage";
import { AddButton } from "../RoundButton";
import { Sheet } from "../Sheet";
import { Agenda } from "../shoots/Agenda";
import { Stack } from "../Stack";
import { Caption, Txt } from "../Txt";
import { BusyRows } from "./BusyRows";
import { DayActions } from "./DayActions";
import { DayNotices } from "./DayNotices";

interface DayViewProps {
  day: Day;
  /** Given for a sheet. The pane is never closed. */
  onClose?(): void;
}

/** A day's slots: in a sheet, or in the pane beside the month. */
export function DayView({ day, onClose }: DayViewProps): ReactElement {
  const navigation = useAppNavigation();
  const { weekdayAndDay, fullDay } = useFormats();
  const title = useToday().startsWith(day.slice(0, 4)) ? weekdayAndDay(day) : fullDay(day);
  const studio = useStudio();
  const [plan, enquiries] = [planOf(studio, day), openEnquiriesOn(studio, day)];
  const { activeSlots } = plan;
  const load =
    activeSlots > 0
      ? dotted(counted(activeSlots, "slot"), isBusy(activeSlots) && "Busy")
      : "No slots";

  const content = (
    <>
      <DayNotices day={day} />
      {plan.appointments.length > 0 ? (
        <Agenda plan={plan} onOpen={(id) => navigation.navigate("Shoot", { id })} />
      ) : (
        enquiries.length === 0 && (
          <NothingHere
            compact
            icon="calendar"
            title="Nothing booked"
            sentence="Tap + to book a shoot on this day."
          />
        )
      )}
      <RowCard>
        {enquiries.map((enquiry) => (
          <EnquiryRow key={enquiry.id} enquiry={enquiry} under="day" />
        ))}
      </RowCard>
      <BusyRows day={day} />
      <DayActions day={day} />
    </>
  );

  if (!onClose) {
    const heading = (
      <Stack style={styles.heading}>
        <Txt role="heading" aria-level={2} variant="heading">
          {title}
        </Txt>
        <Caption>{load}</Caption>
      </Stack>
    );
    return <ScrollPage header={heading}>{content}</ScrollPage>;
  }
  return (
    <Sheet
      title={title}
      subtitle={load}
      accessory={
        <AddButton
          label="Add shoot"
          onPress={() => navigation.navigate("NewShoot", { date: day })}
        />
      }
      onClose={onClose}
    >
      {content}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: size.bar, marginTop: space.snug, justifyContent: "center" },
});
