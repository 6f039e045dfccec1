import type { ReactElement } from "react";

import { isRepeated } from "@/domain/invoices/numbers";
import type { Invoice } from "@/domain/records";
import { useStudio } from "@/hooks/usePlanner";
import { numberHere } from "@/store/invoiceActions";

import { Callout } from "../Callout";
import { LinkButton } from "../LinkButton";

/** On an invoice's page: whatever is amiss with its number. */
export function NumberNotice({ invoice }: { invoice: Invoice }): ReactElement | null {
  const studio = useStudio();
  if (invoice.pending) {
    return (
      <>
        <Callout tone="neutral">
          Its number comes when you open Shutterday on the device that issued it, with a connection.
        </Callout>
        <LinkButton label="That device is lost" onPress={() => numberHere(invoice)} />
      </>
    );
  }
  return isRepeated(studio, invoice) ? (
    <Callout tone="caution">Another invoice or credit note has the same number.</Callout>
  ) : null;
}
