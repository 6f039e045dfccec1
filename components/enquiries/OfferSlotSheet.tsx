import { type ReactElement, useState } from "react";

import { slotOffer } from "@/domain/enquiries/waitingList";
import { sendingInWords } from "@/domain/messages/sentMessages";
import { slotsStillOpen } from "@/domain/miniDays/openTimes";
import type { Enquiry, MiniDay, Slot } from "@/domain/records";
import { useNow } from "@/hooks/useClock";
import { useDiscardGuard } from "@/hooks/useDiscardGuard";
import { useSurroundings } from "@/hooks/useSurroundings";
import { confirmDiscard } from "@/store/questions";
import { askAndBookMiniSlot } from "@/store/shootActions";
import { showToast } from "@/store/toasts";

import { Callout } from "../Callout";
import { RowCard } from "../FlatCard";
import { IconRow } from "../IconRow";
import { MessageBox } from "../messages/MessageBox";
import { SendButtons } from "../messages/SendButtons";
import { Section } from "../Section";
import { Sheet } from "../Sheet";

interface OfferSlotSheetProps {
  day: MiniDay;
  enquiry: Enquiry;
  onClose(): void;
}

/** Books someone from the waiting list, or first asks whether they still want to come. */
export function OfferSlotSheet({ day, enquiry, onClose }: OfferSlotSheetProps): ReactElement {
  const around = useSurroundings();
  const { studio, formats } = around;
  const [rewording, setRewording] = useState<string>();
  const [dirty, setDirty] = useState(false);
  const slots = slotsStillOpen(studio, day, useNow().instant);
  const client = studio.client.get(enquiry.clientId);
  const text = rewording ?? slotOffer(enquiry, day, slots, around);
  useDiscardGuard({ dirty, isSettled: () => false });

  async function book(slot: Slot): Promise<void> {
    if (await askAndBookMiniSlot(day, slot, { clientId: enquiry.clientId, newClientName: "" }))
      onClose();
  }

  return (
    <Sheet
      title="Offer a slot"
      subtitle={client?.name}
      onClose={async () => (!dirty || (await confirmDiscard())) && onClose()}
      pinned={
        slots.length > 0 && (
          <SendButtons
            outgoing={{
              phone: client?.phone,
              email: client?.email,
              subject: day.title,
              body: text,
            }}
            onGone={(sending) => {
              setDirty(false);
              showToast(sendingInWords(sending));
            }}
          />
        )
      }
    >
      <RowCard>
        {slots.map((slot) => (
          <IconRow
            key={slot.id}
            icon="add-circle"
            title={`Book ${formats.timeSpan(slot)}`}
            onPress={() => book(slot)}
          />
        ))}
      </RowCard>
      {slots.length > 0 ? (
        <Section title="Or ask them first">
          <MessageBox
            text={text}
            onChange={(typed) => {
              setRewording(typed);
              setDirty(true);
            }}
          />
        </Section>
      ) : (
        <Callout tone="neutral">The day is full again.</Callout>
      )}
    </Sheet>
  );
}
