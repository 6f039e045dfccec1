import type { ReactElement } from "react";

import type { StatusTone } from "@/constants/theme";
import type { InvoiceState } from "@/domain/invoices/invoiceState";
import { capitalised } from "@/utils/text";

import { Tag } from "../Tag";

const TONES: Record<InvoiceState, StatusTone> = {
  open: "info",
  "partly paid": "caution",
  overdue: "bad",
  paid: "good",
  credited: "neutral",
  void: "neutral",
};

export function InvoiceTag({
  state,
  label,
}: {
  state: InvoiceState;
  label?: string;
}): ReactElement {
  return <Tag label={label ?? capitalised(state)} tone={TONES[state]} />;
}
