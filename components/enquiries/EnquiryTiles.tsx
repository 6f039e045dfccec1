import type { ReactElement } from "react";

import type { Enquiry } from "@/domain/records";
import { useStudio } from "@/hooks/usePlanner";

import { ActionTiles } from "../ActionTiles";
import { contactTiles } from "../clients/contactTiles";

export function EnquiryTiles({ enquiry }: { enquiry: Enquiry }): ReactElement {
  const client = useStudio().client.get(enquiry.clientId);
  return <ActionTiles tiles={contactTiles(client)} />;
}
