import { isObject } from "@/utils/json";
import { oneOf } from "@/utils/shape";

import { APPEARANCES } from "../records";
import { bookkeeping, type Described } from "./description";
import { count, field, instant, maybe, place, tax, text } from "./fields";

export const SETTINGS: Described<"settings"> = {
  name: "setting",
  fields: {
    studioName: maybe(text("Studio name")),
    studioAddress: maybe(text("Studio address")),
    taxNumber: maybe(text("Tax number")),
    studioDetails: maybe(text("Contact details")),
    howToPay: maybe(text("How to pay")),
    tax: maybe(tax("Tax")),
    home: maybe(place("Home place")),
    appearance: maybe(field(oneOf(APPEARANCES), "word")("Appearance")),
    currency: maybe(text("Currency symbol")),
    defaultTravelMinutes: maybe(count("Default travel minutes")),
    calendarKeeper: bookkeeping,
  },
  onToday: "all",
};

export const CONFLICT: Described<"conflict"> = {
  name: "earlier version",
  fields: {
    recordKind: text(null),
    recordId: text(null),
    itemId: bookkeeping,
    values: field(isObject)(null),
    enteredAt: instant(null),
    version: maybe(field(isObject)(null)),
    neededBy: bookkeeping,
  },
  onToday: "all",
  internal: true,
};

export const DELETE_RECEIPT: Described<"deleteReceipt"> = {
  name: "delete receipt",
  fields: { dependents: field(isObject)(null) },
  onToday: "none",
  internal: true,
};
