import type { ReactElement } from "react";

import type { Formats } from "@/domain/formats";
import type { ParsedEntry } from "@/domain/importing/parsedFile";
import { toHundredths } from "@/domain/money";
import { useFormats } from "@/hooks/useFormats";
import { counted, dotted } from "@/utils/text";

import { IconRow } from "../IconRow";
import { TickRow } from "../TickRow";

const ICONS = { client: "person", shoot: "camera", miniDay: "people", nothing: "warning" } as const;

interface EntryRowProps {
  entry: ParsedEntry;
  remark?: string;
  /** Given where the user chooses what to take. */
  tick?: { ticked: boolean; onChange(ticked: boolean): void };
}

function factsOf(entry: ParsedEntry, { shortDay, timeSpan, money }: Formats): string {
  if (entry.kind === "nothing") return "";
  if (entry.kind === "client") return dotted(entry.client.phone, entry.client.email);
  const { date, slots, typeName, fields } = entry;
  if (entry.kind === "miniDay")
    return dotted(shortDay(date), "Mini-session day", counted(slots.length, "slot"));
  const paid = entry.paid ?? entry.depositPaid;
  return dotted(
    shortDay(date),
    slots[0] && timeSpan(slots[0]),
    typeName,
    fields.price ? money(toHundredths(fields.price)) : "",
    paid ? `${money(paid)} paid` : "",
    entry.fields.status === "cancelled" && "cancelled",
  );
}

function titleOf(entry: ParsedEntry): string {
  if (entry.kind === "nothing") return entry.place;
  return entry.kind === "miniDay" ? entry.title : entry.client.name;
}

export function EntryRow({ entry, remark, tick }: EntryRowProps): ReactElement {
  const title = titleOf(entry);
  const detail = [factsOf(entry, useFormats()), entry.remark, remark].filter(Boolean).join("\n");
  return tick ? (
    <TickRow title={title} detail={detail} {...tick} />
  ) : (
    <IconRow icon={ICONS[entry.kind]} title={title} detail={detail} />
  );
}
