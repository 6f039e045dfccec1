import { type ReactElement, useState } from "react";

import { outcomeOf } from "@/domain/enquiries/enquiries";
import type { Enquiry } from "@/domain/records";
import { useStudio } from "@/hooks/usePlanner";

import { ActionTiles, type Tile } from "../ActionTiles";
import { contactTiles } from "../clients/contactTiles";
import { QuoteSheet } from "./QuoteSheet";

export function EnquiryTiles({ enquiry }: { enquiry: Enquiry }): ReactElement {
  const studio = useStudio();
  const [isQuoting, setIsQuoting] = useState(false);
  const quote: Tile = {
    label: "Quote",
    icon: "document-text",
    // A postponed shoot's price has been agreed.
    onPress: !outcomeOf(studio, enquiry) && !enquiry.postponedAs && (() => setIsQuoting(true)),
  };
  return (
    <>
      <ActionTiles tiles={[...contactTiles(studio.client.get(enquiry.clientId)), quote]} />
      {isQuoting && <QuoteSheet enquiry={enquiry} onClose={() => setIsQuoting(false)} />}
    </>
  );
}
