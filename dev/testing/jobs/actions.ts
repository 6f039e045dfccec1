// What a photographer does to a job, each by the edit that its screen stores.
import { deleteClient } from "@/domain/clients/clientEdits";
import { mergeClients } from "@/domain/clients/mergeClients";
import { Refusal, remove } from "@/domain/edits";
import { allEnquiries, openEnquiries, outcomeOf } from "@/domain/enquiries/enquiries";
import { enquiryToShootForm } from "@/domain/enquiries/enquiryBooking";
import { closeAsLost, reopen } from "@/domain/enquiries/enquiryEdits";
import { newEnquiryForm, saveEnquiry } from "@/domain/enquiries/enquiryForm";
import { endingPostponement, postpone, rebookingForm } from "@/domain/enquiries/postponing";
import { attentionItems, putOff } from "@/domain/followUp/attention";
import { markDelivered } from "@/domain/followUp/delivery";
import { nextCredit, wholeCredit } from "@/domain/invoices/creditNotes";
import { draftInvoice } from "@/domain/invoices/drafting";
import { storeInvoice } from "@/domain/invoices/invoiceEdits";
import { invoiceToForm } from "@/domain/invoices/invoiceForm";
import { messagesFor } from "@/domain/messages/messageList";
import { recordSending } from "@/domain/messages/sentMessages";
import { familiesToCome } from "@/domain/miniDays/lineUp";
import { bookMiniSlot, payInFull } from "@/domain/miniDays/miniDayEdits";
import { moveFamily, placesToMoveTo } from "@/domain/miniDays/moves";
import { removeExtra, saveExtra } from "@/domain/payments/extraForm";
import { saveInstalments } from "@/domain/payments/instalments";
import { removePayment } from "@/domain/payments/paymentEdits";
import { paymentToForm, savePayment } from "@/domain/payments/paymentForm";
import { knowingly } from "@/domain/shoots/overlaps";
import { bookShoot, changeShoot, moveToStatus, openShoot } from "@/domain/shoots/shootEdits";
import { copyToForm } from "@/domain/shoots/shootForm";
import { isStillToDo, statusesAfter } from "@/domain/shoots/status";
import { removeType } from "@/domain/shoots/typeEdits";
import { daysAfter } from "@/domain/time";
import { recentlyDeleted, restoreDeleted } from "@/domain/trash";

import { editDay, miniDay } from "../miniDays";
import { client, formats, NOW, person, record, shoot, stepItems, TODAY } from "../records";

const spelling = { currency: "£", languageTag: "en-GB", region: "GB" };

export function firstRecords() {
  const clients = ["Mara Lind", "Amara and Tom Okafor", "Northwind Ltd", "Ada Ek"].map((name) =>
    client(name),
  );
  const message = record("message", { title: "Thanks", body: "Thank you, {name}." });
  const items = stepItems({ Pack: -1, Thank: 2 }, { messageId: message.id });
  const list = record("checklistTemplate", { title: "Steps", items });
  const type = record("shootType", {
    name: "Newborn",
    dueDays: -3,
    turnaroundDays: 5,
    checklistIds: [list.id],
  });
  const job = { typeId: type.id, price: 800, deposit: 200, createdAt: NOW };
  return [
    ...[...clients, message, list, type],
    person(clients[1], "Ivy", { birthday: "2024-06-15" }),
    record("package", { typeId: type.id, name: "Classic", price: 450, deposit: 100 }),
    shoot(clients[1], { ...job, date: daysAfter(TODAY, 9), status: "confirmed" }),
    shoot(clients[2], { ...job, tax: { name: "VAT", rate: 20, added: true } }),
    miniDay("spring", { date: daysAfter(TODAY, 3), typeId: type.id }),
    miniDay("summer", { date: daysAfter(TODAY, 30) }),
  ];
}

/** Each gives an edit, or throws a refusal where the studio has nothing to do it to. */
export function actionsOn(studio, now, dice, newId) {
  const { today } = now;
  const around = { studio, formats, today };
  function one(things) {
    if (things.length === 0) throw new Refusal("There is none.");
    return dice.pick(things);
  }
  const any = (kind, wanted = Boolean) => one(studio[kind].rows().filter(wanted));
  const someDay = () => daysAfter(today, dice.pick([-2, 0, 1, 3, 9, 30]));
  function retype(typedInto) {
    const opened = openShoot(studio, any("shoot").id, formats);
    const form = { ...opened.form, ...typedInto(opened) };
    return endingPostponement(opened.shoot, form.status, changeShoot(opened, form, "£"));
  }
  function pay(isRefund, amount) {
    const task = { shoot: any("shoot"), isRefund };
    return savePayment(task, { ...paymentToForm(around, task), amount }, "£");
  }
  const issue = (drafter) =>
    storeInvoice(newId(), { number: newId() }, drafter, drafter(studio, today)?.total);

  return {
    enquire() {
      const wish = dice.pick([
        {},
        { date: someDay() },
        { miniDayId: "spring" },
        { miniDayId: "summer" },
      ]);
      const form = newEnquiryForm({ clientId: any("client").id, ...wish }, around);
      return saveEnquiry(
        newId(),
        undefined,
        { ...form, price: "450", typeId: any("shootType").id },
        "£",
      );
    },
    book() {
      const asked = one(openEnquiries(studio).filter(({ shootId }) => !shootId));
      const form = enquiryToShootForm(
        { ...around, now: new Date(now.instant) },
        asked,
        newId(),
        someDay(),
      );
      return bookShoot(newId(), form, "£", asked.id);
    },
    lose: () => closeAsLost(one(openEnquiries(studio))),
    reopen: () => reopen(one(allEnquiries(studio).filter((each) => outcomeOf(studio, each)))),
    move: () => retype(() => ({ date: someDay() })),
    reprice: () => retype(() => ({ price: dice.pick(["300", "999.99"]) })),
    changeClient: () => retype(() => ({ clientId: any("client").id })),
    postpone: () => postpone(any("shoot", isStillToDo)),
    rebook: () => retype((opened) => rebookingForm(studio, opened, today)),
    changeStatus() {
      const job = any("shoot");
      const status = dice.pick(statusesAfter(job.status));
      return endingPostponement(job, status, moveToStatus(job, status));
    },
    duplicate() {
      const copy = copyToForm(studio, any("shoot"), formats, newId);
      return bookShoot(newId(), { ...copy, clientId: any("client").id, date: someDay() }, "£");
    },
    deliver: () =>
      markDelivered(
        any("shoot", ({ status }) => status === "completed"),
        { deliveredOn: today, galleryUrl: "" },
      ),
    pay: () => pay(false, "200"),
    payOff: () => payInFull(any("shoot")),
    refund: () => pay(true, "49.50"),
    unpay: () => removePayment(any("payment")),
    sell() {
      const [nature, timing] = [
        dice.pick(["extra", "discount"]),
        dice.pick(["withBalance", "ownDay"]),
      ];
      const form = {
        nature,
        title: "Album",
        amount: "64.22",
        quantity: "",
        timing,
        dueOn: someDay(),
      };
      return saveExtra({ shoot: any("shoot") }, form, "£");
    },
    unsell() {
      const opened = any("extra", ({ shootId }) => studio.shoot.get(shootId));
      return removeExtra({ shoot: studio.shoot.get(opened.shootId), opened });
    },
    plan: () =>
      saveInstalments(
        { shoot: any("shoot") },
        { plan: "one", amount: "100", months: "", dueOn: someDay() },
        "£",
      ),
    invoice() {
      const job = any("shoot");
      const form = { ...invoiceToForm(studio, job), name: "Accounts" };
      return issue((held, day) => draftInvoice(held, { shootId: job.id, spelling }, form, day));
    },
    credit() {
      const invoice = any("invoice", ({ credits }) => !credits);
      return dice.oneIn(2)
        ? issue((held, day) => wholeCredit(held, invoice, day))
        : issue((held, day) => nextCredit(held, invoice.shootId, day));
    },
    write() {
      const job = any("shoot");
      return recordSending(newId(), job, one(messagesFor(studio, job)), { channel: "text" });
    },
    putOff: () => putOff(one(attentionItems(studio, now)), daysAfter(today, 3)),
    bookSlot() {
      const day = any("miniDay");
      return bookMiniSlot(
        day,
        dice.pick(day.slots),
        { clientId: any("client").id, newClientName: "" },
        formats,
      );
    },
    rain: () => editDay(any("miniDay").id, dice.pick([{ date: someDay() }, { location: "Hall" }])),
    moveFamily() {
      const family = one(familiesToCome(studio, any("miniDay")));
      const { day, slots } = one(placesToMoveTo(studio, family, now));
      return moveFamily(family, day, one(slots));
    },
    merge: () => mergeClients(any("client").id, any("client").id),
    deleteClient: () => deleteClient(any("client"), { withShoots: dice.oneIn(2) }),
    deleteType: () => removeType(any("shootType", ({ builtIn }) => !builtIn)),
    delete() {
      const kind = dice.pick([
        "shoot",
        "enquiry",
        "miniDay",
        "package",
        "message",
        "checklistTemplate",
      ]);
      const doomed = any(kind, ({ updatedAt }) => updatedAt > "1971");
      return () => [remove(doomed)];
    },
    restore: () => knowingly(restoreDeleted(one(recentlyDeleted(studio)))),
  };
}
