import { type ReactElement, use } from "react";

import { accountOf } from "@/domain/clients/clientHistory";
import { openEnquiriesOfClient } from "@/domain/enquiries/enquiries";
import type { Client } from "@/domain/records";
import { useFormats } from "@/hooks/useFormats";
import { useStudio } from "@/hooks/usePlanner";
import { counted, dotted } from "@/utils/text";

import { LargeText } from "../LargeText";
import { Monogram } from "../Monogram";
import { Stack } from "../Stack";
import { Caption, Txt } from "../Txt";

/** `3 shoots · owes $600`. */
export function useAccountLine(client: Client): string {
  const { money } = useFormats();
  const studio = useStudio();
  const { shootCount, owed } = accountOf(studio, client.id);
  if (shootCount === 0)
    return openEnquiriesOfClient(studio, client.id).length > 0 ? "Open enquiry" : "No shoots yet";
  return dotted(counted(shootCount, "shoot"), owed > 0 && `owes ${money(owed)}`);
}

/** The inside of a client's row. */
export function ClientSummary({ name, detail }: { name: string; detail: string }): ReactElement {
  const large = use(LargeText);
  return (
    <>
      {!large && <Monogram name={name} />}
      <Stack fill>
        <Txt variant="strong" numberOfLines={2}>
          {name}
        </Txt>
        <Caption numberOfLines={2}>{detail}</Caption>
      </Stack>
    </>
  );
}
