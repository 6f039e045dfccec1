import { differences, sameJson } from "@/utils/json";

import { reattach } from "../checklists/attachments";
import { checklistsOfNewBooking } from "../checklists/usualChecklists";
import { addClient } from "../clients/clientEdits";
import { clientToForm } from "../clients/clientForm";
import {
  type Change,
  create,
  type Edit,
  type EditContext,
  Refusal,
  saveChanges,
  update,
} from "../edits";
import { closeAsBooked, enquiryAnsweredBy } from "../enquiries/enquiryEdits";
import { usualDueDays } from "../followUp/terms";
import type { Formats } from "../formats";
import { typedMoney } from "../inputRules";
import { membershipAfter } from "../miniDays/miniDays";
import { excess } from "../money";
import { netPaid, paymentsOf } from "../payments/balance";
import { keepTotalInBounds } from "../payments/bill";
import { agreedToday } from "../payments/due";
import type { Content, Payment, Shoot, ShootStatus } from "../records";
import { settingsOf } from "../settings";
import type { Studio } from "../studio";
import type { Day } from "../time";
import { keepingEventId } from "../transfer/eventIds";
import { adjustPaid, dayPaid } from "./amountPaid";
import { companionsOf } from "./bookingForm";
import { knowingly } from "./overlaps";
import { moneyToField } from "./priceForm";
import { type ShootForm, shootFromForm, shootToForm } from "./shootForm";
import { statusesAfter } from "./status";
import { withEntered } from "./unread";

/** A shoot as its editor found it. */
export interface OpenedShoot {
  shoot: Shoot;
  payments: Payment[];
  form: ShootForm;
}

export function openShoot(studio: Studio, id: string, formats: Formats): OpenedShoot | undefined {
  const shoot = studio.shoot.get(id);
  return (
    shoot && { shoot, payments: paymentsOf(studio, id), form: shootToForm(studio, shoot, formats) }
  );
}

/** The shoot's fields, and the client, type and currency that have to be stored along with them. */
function readForm(
  studio: Studio,
  form: ShootForm,
  currency: string,
  context: EditContext,
): { fields: Content<Shoot>; companions: Change[] } {
  const { typeId, changes } = companionsOf(studio, form, currency, context);
  const client = clientToForm({ name: form.newClientName.trim(), phone: form.newClientPhone });
  if (client.name) changes.push(...addClient(form.clientId, client)(studio, context));
  return { fields: { ...shootFromForm(form, currency), typeId }, companions: changes };
}

/** Holds a change to the rules once it has met the stored shoot, which the form never saw. */
function checked(change: Change, today: Day): Change {
  return {
    ...change,
    apply(stored) {
      const next = change.apply(stored) as Shoot;
      const { status, price, deposit } = (stored ?? {}) as Partial<Shoot>;
      if (status && !statusesAfter(status).includes(next.status)) {
        throw new Refusal(`This shoot is now ${status}, so it can't be marked ${next.status}.`);
      }
      if (next.deposit > next.price && (next.price !== price || next.deposit !== deposit)) {
        throw new Refusal(
          "The price or deposit was just changed elsewhere, and the deposit can't be more than the price.",
        );
      }
      return { ...next, ...(status && agreedToday(stored as Shoot, next, today)) };
    },
  };
}

/** It closes the enquiry that it is booked from, or else the one that it plainly answers. */
export function bookShoot(id: string, form: ShootForm, currency: string, enquiryId?: string): Edit {
  return knowingly((studio, context) => {
    const { fields, companions } = readForm(studio, form, currency, context);
    const { tax } = settingsOf(studio);
    keepTotalInBounds(studio, { id, price: fields.price, tax });
    const enquiry =
      studio.enquiry.get(enquiryId) ?? enquiryAnsweredBy(studio, fields, context.today);
    return [
      ...companions,
      ...(enquiry ? closeAsBooked(enquiry, id)(studio, context) : []),
      create("shoot", id, {
        ...fields,
        ...membershipAfter(studio, undefined, fields),
        dueDays: usualDueDays(studio, fields.typeId),
        tax,
        createdAt: context.now,
      }),
      ...reattach(
        studio,
        id,
        [],
        checklistsOfNewBooking(studio, form, context.today),
        context.today,
      ),
      ...adjustPaid(
        { shootId: id, date: dayPaid(form, { isNew: true, today: context.today }) },
        [],
        typedMoney(form.paidAmount, currency),
        context,
      ),
    ];
  });
}

export function changeShoot(opened: OpenedShoot, form: ShootForm, currency: string): Edit {
  return knowingly((studio, context) => {
    if (sameJson(opened.form, form)) return [];
    const { shoot, payments } = opened;
    const { fields, companions } = readForm(studio, form, currency, context);
    const changed = differences(shootFromForm(opened.form, currency), fields);
    if (changed.slots) changed.slots = keepingEventId(shoot.slots, changed.slots);
    keepTotalInBounds(studio, { ...(studio.shoot.get(shoot.id) ?? shoot), ...changed });
    // A due date that came from the old type goes with it.
    if (changed.typeId && shoot.dueDays === usualDueDays(studio, shoot.typeId)) {
      changed.dueDays = usualDueDays(studio, fields.typeId);
    }
    const typed = differences(opened.form, form);
    const entered = {
      price: "price" in typed,
      paid: "paidAmount" in typed,
      time: "slots" in typed,
    };
    return [
      ...companions,
      // Revived for any change, since even a payment is lost with its shoot.
      checked(
        saveChanges<Shoot>(shoot, (current) => ({
          ...changed,
          ...membershipAfter(studio, current, { ...current, ...changed }),
          ...withEntered(current, entered),
        })),
        context.today,
      ),
      ...reattach(studio, shoot.id, opened.form.checklists, form.checklists, context.today),
      ...adjustPaid(
        { shootId: shoot.id, date: dayPaid(form, { isNew: false, today: context.today }) },
        payments,
        typedMoney(form.paidAmount, currency),
        context,
      ),
    ];
  });
}

export function moveToStatus(shoot: Shoot, status: ShootStatus): Edit {
  return knowingly((_studio, { today }) => [checked(update(shoot, { status }), today)]);
}

export function completeAll(shoots: Shoot[]): Edit {
  return (_studio, { today }) =>
    shoots.map((shoot) => checked(update(shoot, { status: "completed" }), today));
}

/** Books what the editor holds as a new shoot, without what the first client paid or had noted. */
export function bookInPlaceOf(
  opened: OpenedShoot,
  id: string,
  form: ShootForm,
  formats: Formats,
): Edit {
  const paid = excess(typedMoney(form.paidAmount, formats.currency), netPaid(opened.payments));
  return (studio, context) => {
    const anew = <Part>(part: Part): Part => ({ ...part, id: context.newId() });
    const own = {
      paidAmount: moneyToField(paid, formats),
      notes: form.notes === opened.form.notes ? "" : form.notes,
      slots: form.slots.map(anew),
      checklists: form.checklists.map(anew),
    };
    return bookShoot(id, { ...form, ...own }, formats.currency)(studio, context);
  };
}
