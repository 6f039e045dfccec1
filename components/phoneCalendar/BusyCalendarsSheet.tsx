import type { ReactElement } from "react";

import type { PhoneCalendar } from "@/domain/phoneCalendar/calendars";
import { useFlag } from "@/hooks/useSync";
import { pickBusyCalendar } from "@/store/phoneCalendar/calendarActions";
import { groupBy, sortedBy } from "@/utils/collections";
import { sortKey } from "@/utils/text";

import { NothingHere } from "../NothingHere";
import { RowSection } from "../Section";
import { Sheet } from "../Sheet";
import { TickRow } from "../TickRow";

interface BusyCalendarsSheetProps {
  calendars: PhoneCalendar[];
  onClose(): void;
}

export function BusyCalendarsSheet({ calendars, onClose }: BusyCalendarsSheetProps): ReactElement {
  const picked = useFlag("busyCalendars");
  const byAccount = groupBy(calendars, ({ account }) => account.name);
  return (
    <Sheet title="Busy times" subtitle="Tick the calendars that count." onClose={onClose}>
      {calendars.length === 0 && (
        <NothingHere
          compact
          icon="calendar"
          title="No other calendars"
          sentence="Add an account in your calendar app first."
        />
      )}
      {Array.from(byAccount, ([account, own]) => (
        <RowSection key={account} title={account}>
          {sortedBy(own, ({ title }) => sortKey(title)).map(({ key, title, isHidden }) => (
            <TickRow
              key={key}
              title={title}
              detail={isHidden ? "Can't be read while it is hidden or not synced" : undefined}
              ticked={picked.includes(key)}
              onChange={(ticked) => pickBusyCalendar(key, ticked)}
            />
          ))}
        </RowSection>
      ))}
    </Sheet>
  );
}
