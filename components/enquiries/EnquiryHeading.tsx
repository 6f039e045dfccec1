import type { ReactElement } from "react";

import { outcomeOf } from "@/domain/enquiries/enquiries";
import { askedInWords, STAGE_NAMES } from "@/domain/enquiries/enquiriesInWords";
import type { Enquiry } from "@/domain/records";
import { useSurroundings } from "@/hooks/useSurroundings";

import { ForClientHeading } from "../clients/ForClientHeading";
import { Row } from "../Stack";
import { Tag } from "../Tag";
import { Caption } from "../Txt";

export function EnquiryHeading({ enquiry }: { enquiry: Enquiry }): ReactElement {
  const around = useSurroundings();
  const outcome = outcomeOf(around.studio, enquiry);
  return (
    <ForClientHeading clientId={enquiry.clientId}>
      <Row wrap>
        {outcome && (
          <Tag label={STAGE_NAMES[outcome]} tone={outcome === "booked" ? "good" : "neutral"} />
        )}
        <Caption>{askedInWords(enquiry, around)}</Caption>
      </Row>
    </ForClientHeading>
  );
}
