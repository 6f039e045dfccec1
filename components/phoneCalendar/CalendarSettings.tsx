import { type ReactElement, useState } from "react";
import { useStore } from "zustand";

import type { CalendarAccount, PhoneCalendar } from "@/domain/phoneCalendar/calendars";
import { useKeepsCalendar } from "@/hooks/usePhoneCalendar";
import { useSetting } from "@/hooks/usePlanner";
import { useFlag } from "@/hooks/useSync";
import {
  askAboutStrangers,
  askAndStopKeeping,
  doWithoutCalendars,
  openDeviceSettings,
  withAccess,
} from "@/store/phoneCalendar/calendarActions";
import { calendarKeeper } from "@/store/phoneCalendar/calendarKeeper";
import type { CalendarKeeper } from "@/store/phoneCalendar/createCalendarKeeper";
import { calendarsToPick } from "@/store/phoneCalendar/otherCalendars";
import { TROUBLES } from "@/store/phoneCalendar/troubles";
import { counted } from "@/utils/text";

import { Callout } from "../Callout";
import { RowCard } from "../FlatCard";
import { IconRow } from "../IconRow";
import { PillButton } from "../PillButton";
import { Section } from "../Section";
import { Toggle } from "../Toggle";
import { AccountSheet } from "./AccountSheet";
import { BusyCalendarsSheet } from "./BusyCalendarsSheet";

const SWITCH = "Shoots in your calendar";

function CalendarRows({ keeper }: { keeper: CalendarKeeper }): ReactElement {
  const isOn = useKeepsCalendar();
  const [kept, trouble] = [useFlag("keptCalendar"), useFlag("calendarTrouble")];
  const isOnElsewhere = !["", kept?.keeper].includes(useSetting("calendarKeeper"));
  const picked = useFlag("busyCalendars").length;
  const { strangers } = useStore(keeper.state);
  const [accounts, setAccounts] = useState<CalendarAccount[]>();
  const [calendars, setCalendars] = useState<PhoneCalendar[]>();
  const turn = (on: boolean): Promise<unknown> =>
    on ? withAccess((device) => device.accounts()).then(setAccounts) : askAndStopKeeping();

  return (
    <Section title="Calendar">
      <RowCard>
        <IconRow
          icon="calendar"
          title={SWITCH}
          detail={isOn ? kept?.account.name : isOnElsewhere ? "Kept by another device" : undefined}
          control={<Toggle label={SWITCH} value={isOn} onChange={turn} />}
        />
        {isOn && strangers > 0 && (
          <IconRow
            icon="help"
            title={counted(strangers, "unknown event")}
            onPress={askAboutStrangers}
          />
        )}
        {trouble === "handedOver" && kept?.account.isLocal && (
          <IconRow
            icon="hourglass"
            title="Events left on this device"
            detail="They are no longer updated"
            onPress={askAndStopKeeping}
          />
        )}
        <IconRow
          icon="time"
          title="Busy times"
          detail={`From ${picked > 0 ? counted(picked, "calendar") : "your other calendars"}`}
          value={picked > 0 ? undefined : "Off"}
          onPress={() => withAccess(calendarsToPick).then(setCalendars)}
        />
      </RowCard>
      {trouble && trouble !== "handedOver" && <Callout tone="caution">{TROUBLES[trouble]}</Callout>}
      {trouble === "noAccess" && (
        <>
          <PillButton label="Open settings" onPress={openDeviceSettings} />
          <PillButton label="Stop using calendars" onPress={doWithoutCalendars} />
        </>
      )}
      {accounts && <AccountSheet accounts={accounts} onClose={() => setAccounts(undefined)} />}
      {calendars && (
        <BusyCalendarsSheet calendars={calendars} onClose={() => setCalendars(undefined)} />
      )}
    </Section>
  );
}

/** Nothing in a browser. */
export function CalendarSettings(): ReactElement | undefined {
  return calendarKeeper && <CalendarRows keeper={calendarKeeper} />;
}
