import type { ReactElement } from "react";

import { clientNameOf } from "@/domain/clients/clientList";
import { outcomeOf, stageOf } from "@/domain/enquiries/enquiries";
import {
  enquiryInWords,
  followUpInWords,
  STAGE_NAMES,
  wishInWords,
} from "@/domain/enquiries/enquiriesInWords";
import type { Enquiry } from "@/domain/records";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useSurroundings } from "@/hooks/useSurroundings";
import { dotted, onLines } from "@/utils/text";

import { IconRow } from "../IconRow";

const OUTCOME_ICONS = { booked: "checkmark-circle", lost: "close-circle" } as const;

interface EnquiryRowProps {
  enquiry: Enquiry;
  /** Where it stands. The row leaves out what that has said already. */
  under: "stage" | "client" | "day";
}

export function EnquiryRow({ enquiry, under }: EnquiryRowProps): ReactElement {
  const navigation = useAppNavigation();
  const around = useSurroundings();
  const { studio, today } = around;
  const outcome = outcomeOf(studio, enquiry);
  const [name, asked] = [clientNameOf(studio, enquiry), enquiryInWords(enquiry, around)];
  const next = outcome ? STAGE_NAMES[outcome] : followUpInWords(enquiry, around);
  const words = {
    stage: {
      title: name,
      detail: onLines(asked, stageOf(studio, enquiry, today) === "waiting" && next),
    },
    client: { title: asked, detail: next },
    day: { title: name, detail: dotted("Enquiry", wishInWords(studio, enquiry)) },
  };
  return (
    <IconRow
      icon={outcome ? OUTCOME_ICONS[outcome] : "mail-unread"}
      {...words[under]}
      onPress={() => navigation.navigate("Enquiry", { id: enquiry.id })}
    />
  );
}
