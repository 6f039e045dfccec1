import type { ReactElement } from "react";

import { clientNameOf } from "@/domain/clients/clientList";
import { countedKind } from "@/domain/describe";
import { stageOf } from "@/domain/enquiries/enquiries";
import type { Enquiry } from "@/domain/records";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useSurroundings } from "@/hooks/useSurroundings";
import { excerpt, spoken, withCommas } from "@/utils/text";

import { RowCard } from "../FlatCard";
import { IconRow } from "../IconRow";

const ROOM_FOR_NAMES = 36;

interface OpenEnquiriesRowProps {
  enquiries: readonly Enquiry[];
  /** The search that found them, which their list then starts with. */
  search: string;
}

export function OpenEnquiriesRow({ enquiries, search }: OpenEnquiriesRowProps): ReactElement {
  const navigation = useAppNavigation();
  const { studio, today } = useSurroundings();
  const due = enquiries.filter((enquiry) => stageOf(studio, enquiry, today) === "due").length;
  const names = spoken(...enquiries.map((enquiry) => clientNameOf(studio, enquiry)));
  return (
    <RowCard>
      <IconRow
        icon="mail-unread"
        title={countedKind(enquiries.length, "enquiry")}
        detail={
          due > 0 && !search
            ? `${withCommas(due)} to follow up today`
            : excerpt(names, ROOM_FOR_NAMES)
        }
        onPress={() => navigation.navigate("Enquiries", search ? { search } : undefined)}
      />
    </RowCard>
  );
}
