import { derivedId } from "@/utils/derivedId";
import { counted } from "@/utils/text";

import { clientNameOf } from "../clients/clientList";
import type { Surroundings } from "../describe";
import { create, type Edit } from "../edits";
import { followUpLater } from "../enquiries/enquiryEdits";
import { pointingBy } from "../kinds/pointers";
import type { Enquiry, Shoot } from "../records";
import type { Studio } from "../studio";
import type { Day, Now } from "../time";
import { ATTENTION_KINDS, type AttentionKind, type Findings } from "./attentionKinds";

export type AttentionItem<Kind extends AttentionKind = AttentionKind> = Findings[Kind] & {
  about: Kind;
  /** Set while it is put off. */
  returnsOn?: Day;
};

export interface AttentionSummary {
  about: AttentionKind;
  title: string;
  detail: string;
}

const KINDS_IN_ORDER = Object.keys(ATTENTION_KINDS) as AttentionKind[];

const snoozesOf = pointingBy("snooze", "shootId");

export const attentionKindNamed = (name: unknown): AttentionKind | undefined =>
  KINDS_IN_ORDER.find((kind) => kind === name);

export const recordOf = (finding: Findings[AttentionKind]): Shoot | Enquiry =>
  "enquiry" in finding ? finding.enquiry : finding.shoot;

/** Whether it is money that the client can be reminded of. */
export const isAboutMoney = (item: AttentionItem): item is AttentionItem<"balance" | "deposit"> =>
  item.about === "balance" || item.about === "deposit";

function itemsAbout<Kind extends AttentionKind>(
  about: Kind,
  studio: Studio,
  now: Now,
): AttentionItem<Kind>[] {
  return ATTENTION_KINDS[about].find(studio, now).map((finding) => {
    const snooze = snoozesOf(studio, recordOf(finding).id).find(
      (each) => each.about === about && each.until > now.today,
    );
    return { ...finding, about, returnsOn: snooze?.until };
  });
}

/** Of one kind, or of all. Those that are put off are among them. */
export function attentionItems(studio: Studio, now: Now, only?: AttentionKind): AttentionItem[] {
  return (only ? [only] : KINDS_IN_ORDER).flatMap((about) => itemsAbout(about, studio, now));
}

export function attentionInWords<Kind extends AttentionKind>(
  item: AttentionItem<Kind>,
  around: Surroundings,
): string {
  const about: Kind = item.about;
  return ATTENTION_KINDS[about].oneInWords(item, around);
}

function summaryOf<Kind extends AttentionKind>(
  about: Kind,
  around: Surroundings,
  now: Now,
): AttentionSummary | undefined {
  const items = itemsAbout(about, around.studio, now).filter(({ returnsOn }) => !returnsOn);
  if (!items[0]) return undefined;
  const clients = new Set(items.map((item) => recordOf(item).clientId)).size;
  return {
    about,
    title: ATTENTION_KINDS[about].allInWords(items, around),
    detail:
      clients > 1 ? counted(clients, "client") : clientNameOf(around.studio, recordOf(items[0])),
  };
}

/** One for each kind that has anything which is not put off. */
export const attentionSummaries = (around: Surroundings, now: Now): AttentionSummary[] =>
  KINDS_IN_ORDER.flatMap((about) => summaryOf(about, around, now) ?? []);

/** Until today brings it back. Every device writes the same record, so the last word holds. */
export function putOff(item: AttentionItem, until: Day): Edit {
  const [{ about }, record] = [item, recordOf(item)];
  if (record.kind === "enquiry") return followUpLater(record, until);
  return () => [
    create("snooze", derivedId("snooze", record.id, about), { shootId: record.id, about, until }),
  ];
}
