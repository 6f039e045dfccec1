import type { ReactElement } from "react";

import { clientNameOf } from "@/domain/clients/clientList";
import { availabilityOn } from "@/domain/enquiries/availability";
import { dayAskedFor, dayWaitedFor, outcomeOf } from "@/domain/enquiries/enquiries";
import { followUpInWords, quotedInWords, wishInWords } from "@/domain/enquiries/enquiriesInWords";
import { followUpLater } from "@/domain/enquiries/enquiryEdits";
import { toHundredths } from "@/domain/money";
import type { Enquiry } from "@/domain/records";
import { useBusyTimes } from "@/hooks/usePhoneCalendar";
import { useSurroundings } from "@/hooks/useSurroundings";
import { perform } from "@/store/perform";

import { RowCard } from "../FlatCard";
import { PutOffButton } from "../followUp/PutOffButton";
import { IconRow } from "../IconRow";
import { MiniDayRow } from "../miniDays/MiniDayRow";

/** What they asked for and, while it is open, whether the day is free and when to follow up. */
export function EnquiryCard({ enquiry }: { enquiry: Enquiry }): ReactElement {
  const around = useSurroundings();
  const { studio, formats } = around;
  const isOpen = !outcomeOf(studio, enquiry);
  const day = dayAskedFor(studio, enquiry);
  const minis = isOpen && dayWaitedFor(studio, enquiry, around.today);
  const busyTimes = useBusyTimes(isOpen ? day : undefined);
  const availability =
    day && isOpen && !minis && busyTimes
      ? availabilityOn(day, enquiry.clientId, around, busyTimes)
      : undefined;
  const wish = wishInWords(studio, enquiry);
  const price = enquiry.price ? formats.money(toHundredths(enquiry.price)) : "";
  return (
    <RowCard>
      <IconRow
        icon="calendar"
        title={day ? formats.fullDay(day) : "No date yet"}
        detail={availability?.words}
        detailTone={availability?.isClear ? "good" : "caution"}
      />
      {minis && <MiniDayRow day={minis} />}
      {Boolean(wish || price) && (
        <IconRow icon="pricetag" title={wish || price} detail={wish && price} />
      )}
      {isOpen && (
        <IconRow
          icon="alarm"
          title={followUpInWords(enquiry, around)}
          detail={quotedInWords(enquiry, around)}
          control={
            !minis && (
              <PutOffButton
                label="Later"
                subject={clientNameOf(studio, enquiry)}
                onChoose={(until, confirmation) =>
                  perform(followUpLater(enquiry, until), confirmation)
                }
              />
            )
          }
        />
      )}
    </RowCard>
  );
}
