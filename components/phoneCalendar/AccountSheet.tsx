import { type ReactElement, useState } from "react";

import type { CalendarAccount } from "@/domain/phoneCalendar/calendars";
import { logAndExplain } from "@/store/errors";
import { askAboutStrangers, startKeeping } from "@/store/phoneCalendar/calendarActions";

import { Callout } from "../Callout";
import { RowCard } from "../FlatCard";
import { IconRow } from "../IconRow";
import { Sheet } from "../Sheet";

interface AccountSheetProps {
  accounts: CalendarAccount[];
  onClose(): void;
}

export function AccountSheet({ accounts, onClose }: AccountSheetProps): ReactElement {
  const [problem, setProblem] = useState<string>();
  const pick = (account: CalendarAccount): Promise<void> =>
    startKeeping(account)
      .then(onClose)
      .then(askAboutStrangers, (error: unknown) => setProblem(logAndExplain("calendar", error)));
  return (
    <Sheet
      title="Choose an account"
      subtitle="It gets a calendar named Shutterday, without your prices or notes."
      onClose={onClose}
    >
      {problem ? <Callout tone="bad">{problem}</Callout> : null}
      <RowCard>
        {accounts.map((account) => (
          <IconRow
            key={account.id}
            icon={account.isLocal ? "phone-portrait" : "cloud"}
            title={account.name}
            onPress={() => pick(account)}
          />
        ))}
      </RowCard>
    </Sheet>
  );
}
