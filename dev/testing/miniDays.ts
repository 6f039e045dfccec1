import { clientNameOf } from "@/domain/clients/clientList";
import { bookMiniSlot, miniDayToForm, saveMiniDay } from "@/domain/miniDays/miniDayEdits";
import { changeShoot, openShoot } from "@/domain/shoots/shootEdits";
import { shootsIn } from "@/domain/shoots/shootList";
import { inPlaceOf, seriesOf } from "@/domain/shoots/slotSeries";

import { formats, record, TODAY } from "./records";

export const series = (start, count = 6) =>
  seriesOf({ start, minutes: "20", pause: "10", count: String(count) });

/** Six slots of 20 minutes, each half hour from 10:00. */
export const miniDay = (id, fields = {}) =>
  record("miniDay", {
    id,
    title: "Minis",
    typeId: "type-portrait",
    date: TODAY,
    location: "Meadow",
    travelMinutes: 40,
    price: 150,
    deposit: 0,
    slots: series("10:00").map((span, order) => ({ id: `${id}-${order}`, ...span, order })),
    ...fields,
  });

export const familyNamed = (studio, name) =>
  shootsIn(studio).find((shoot) => clientNameOf(studio, shoot) === name);

export const bookFamily = (id, position, name) => (studio, context) => {
  const day = studio.miniDay.get(id);
  const client = { clientId: name, newClientName: name };
  return bookMiniSlot(day, day.slots[position], client, formats)(studio, context);
};

/** The day's editor. `from` and `count` are typed into Make slots. */
export const editDay =
  (id, { from = undefined, count = 6, ...typed }) =>
  (studio, context) => {
    const day = studio.miniDay.get(id);
    const form = { ...miniDayToForm(day, formats), ...typed };
    if (from) form.slots = inPlaceOf(form.slots, series(from, count), context.newId);
    return saveMiniDay(id, day, form, formats)(studio, context);
  };

export const editFamily = (name, typed) => (studio, context) => {
  const opened = openShoot(studio, familyNamed(studio, name).id, formats);
  return changeShoot(opened, { ...opened.form, ...typed }, "£")(studio, context);
};

export const typedSlot = (start, end) => [{ id: `typed-${start}`, start, end, label: "" }];
