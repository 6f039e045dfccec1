import type { ReactElement } from "react";

import { clientNameOf } from "@/domain/clients/clientList";
import { wishInWords } from "@/domain/enquiries/enquiriesInWords";
import { bookedInWords } from "@/domain/miniDays/miniDays";
import type { MonthEntry } from "@/domain/shoots/month";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useStudio } from "@/hooks/usePlanner";
import { dotted } from "@/utils/text";

import { DatedRow } from "../shoots/DatedRow";
import { ShootRow } from "../shoots/ShootRow";

export function MonthRow({ entry }: { entry: MonthEntry }): ReactElement {
  const navigation = useAppNavigation();
  const studio = useStudio();
  const { id } = entry;
  if (entry.kind === "shoot")
    return <ShootRow brief shoot={entry} onOpen={() => navigation.navigate("Shoot", { id })} />;
  if (entry.kind === "enquiry") {
    return (
      <DatedRow
        day={entry.date}
        title={clientNameOf(studio, entry)}
        about={dotted("Enquiry", wishInWords(studio, entry))}
        onPress={() => navigation.navigate("Enquiry", { id })}
      />
    );
  }
  return (
    <DatedRow
      day={entry.date}
      title={entry.title}
      about={dotted("Mini-sessions", `${bookedInWords(studio, entry)} booked`)}
      onPress={() => navigation.navigate("MiniDay", { id })}
    />
  );
}
