import type { ReactElement } from "react";

import type { Formats } from "@/domain/formats";
import type { Found } from "@/domain/importing/reading";
import { toHundredths } from "@/domain/money";
import { useFormats } from "@/hooks/useFormats";
import { dotted } from "@/utils/text";

import { IconRow } from "../IconRow";
import { TickRow } from "../TickRow";

const ICONS = { client: "person", shoot: "camera", nothing: "warning" } as const;

interface FoundRowProps {
  entry: Found;
  remark?: string;
  /** Given where the user chooses what to take. */
  tick?: { ticked: boolean; onChange(ticked: boolean): void };
}

function factsOf(entry: Found, { shortDay, timeSpan, money }: Formats): string {
  if (entry.found === "nothing") return "";
  if (entry.found === "client") return dotted(entry.client.phone, entry.client.email);
  const { date, slots, typeName, fields } = entry;
  const paid = entry.paid ?? entry.depositPaid;
  return dotted(
    shortDay(date),
    slots[0] && timeSpan(slots[0]),
    typeName,
    fields.price ? money(toHundredths(fields.price)) : "",
    paid ? `${money(paid)} paid` : "",
    fields.status === "cancelled" && "cancelled",
  );
}

export function FoundRow({ entry, remark, tick }: FoundRowProps): ReactElement {
  const title = entry.found === "nothing" ? entry.place : entry.client.name;
  const detail = [factsOf(entry, useFormats()), entry.remark, remark].filter(Boolean).join("\n");
  return tick ? (
    <TickRow title={title} detail={detail} {...tick} />
  ) : (
    <IconRow icon={ICONS[entry.found]} title={title} detail={detail} />
  );
}
