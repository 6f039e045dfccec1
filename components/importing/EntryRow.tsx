import type { ReactElement } from "react";

import type { Formats } from "@/domain/formats";
import { hasStart, timingIn } from "@/domain/importing/assumed";
import type { ParsedEntry } from "@/domain/importing/parsedFile";
import type { PreviewRow } from "@/domain/importing/previewRows";
import { toHundredths } from "@/domain/money";
import { useFormats } from "@/hooks/useFormats";
import { counted, dotted } from "@/utils/text";

import { IconRow } from "../IconRow";
import { TickRow } from "../TickRow";

const ICONS = { client: "person", shoot: "camera", miniDay: "people", nothing: "warning" } as const;

interface EntryRowProps extends Pick<PreviewRow, "entry" | "outcome" | "note"> {
  /** Given where the user chooses what to take. */
  tick?: { ticked: boolean; onChange(ticked: boolean): void };
}

function factsOf(
  entry: ParsedEntry,
  { shortDay, timeSpan, money }: Formats,
  isHere: boolean,
): string {
  if (entry.kind === "nothing") return "";
  if (entry.kind === "client") return dotted(entry.client.phone, entry.client.email);
  const { date, slots, typeName, fields } = entry;
  if (entry.kind === "miniDay")
    return dotted(shortDay(date), "Mini-session day", counted(slots.length, "slot"));
  const paid = entry.paid ?? entry.depositPaid;
  return dotted(
    shortDay(date),
    (!isHere || hasStart(timingIn(entry))) && slots[0] && timeSpan(slots[0]),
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

function linesOf(
  { entry, outcome, note }: EntryRowProps,
  formats: Formats,
): (string | undefined)[] {
  if (outcome === "differs") return [note];
  // How a row was read matters little once its shoot is here, unless a cell could not be.
  const isHere =
    outcome === "here" ||
    (outcome === "fills" && !(entry.kind === "shoot" && entry.unread?.length));
  return [factsOf(entry, formats, isHere), isHere ? undefined : entry.remark, note];
}

export function EntryRow(props: EntryRowProps): ReactElement {
  const { entry, tick } = props;
  const title = titleOf(entry);
  const detail = linesOf(props, useFormats()).filter(Boolean).join("\n");
  return tick ? (
    <TickRow title={title} detail={detail} {...tick} />
  ) : (
    <IconRow icon={ICONS[entry.kind]} title={title} detail={detail} />
  );
}
