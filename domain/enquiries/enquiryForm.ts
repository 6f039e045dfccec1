import { object, type ObjectSchema, string } from "yup";

import { groupBy, sortedBy } from "@/utils/collections";
import { fold, unlessBlank } from "@/utils/text";

import { addClient } from "../clients/clientEdits";
import { clientToForm, emailRule } from "../clients/clientForm";
import type { Surroundings } from "../describe";
import { create, type Edit, saveFields } from "../edits";
import { dayRule, moneyRule, optionalText, TEXT_LIMITS, typedMoney } from "../inputRules";
import { toAmount } from "../money";
import type { BookedPackage, Content, Enquiry, Saved } from "../records";
import { pinCurrency } from "../settings";
import {
  bookedPackageFromForm,
  bookedPackageRule,
  bookedPackageToForm,
} from "../shoots/bookingForm";
import { priceToForm } from "../shoots/priceForm";
import { type ClientChoice, clientChoiceRules } from "../shoots/shootForm";
import { derivedFrom, type Studio } from "../studio";
import { type Day, isDay } from "../time";
import { dayAskedFor, otherShootIdsOf, usualFollowUp } from "./enquiries";

const USUAL_SOURCES = ["Instagram", "Web search", "A friend"];

export interface EnquiryForm extends Required<ClientChoice> {
  newClientEmail: string;
  /** Empty while they have no date, as the type is while they have named none. */
  askedFor: Day;
  typeId: string;
  package: Required<BookedPackage>;
  price: string;
  source: string;
  followUpOn: Day;
  notes: string;
  miniDayId: string;
}

/** What the page that starts an enquiry knows of it. It can come from a link. */
export type EnquiryStart = Partial<Pick<Enquiry, "date" | "clientId" | "miniDayId">>;

/** The most used first. */
export const knownSources = derivedFrom(["enquiry"], (studio): string[] => {
  const used = studio.enquiry.rows().flatMap(({ source }) => source || []);
  const spellings = groupBy([...used, ...USUAL_SOURCES], fold).values();
  return sortedBy(spellings, ({ length }) => -length).flatMap(([first]) => first ?? []);
});

export function enquiryFormSchema(currency: string): ObjectSchema<EnquiryForm> {
  return object({
    ...clientChoiceRules,
    newClientEmail: emailRule,
    askedFor: string().defined(),
    typeId: string().defined(),
    package: bookedPackageRule,
    price: moneyRule(currency),
    source: optionalText(TEXT_LIMITS.name),
    followUpOn: dayRule,
    notes: optionalText(TEXT_LIMITS.notes),
    miniDayId: string().defined(),
  });
}

export function enquiryToForm(
  enquiry: Content<Enquiry>,
  { studio, formats }: Surroundings,
): EnquiryForm {
  return {
    clientId: enquiry.clientId,
    newClientName: "",
    newClientPhone: "",
    newClientEmail: "",
    askedFor: dayAskedFor(studio, enquiry) ?? "",
    typeId: enquiry.typeId ?? "",
    package: bookedPackageToForm(enquiry.package),
    price: priceToForm(enquiry, formats).price,
    source: enquiry.source ?? "",
    followUpOn: enquiry.followUpOn,
    notes: enquiry.notes ?? "",
    miniDayId: enquiry.miniDayId ?? "",
  };
}

export function newEnquiryForm(start: EnquiryStart, around: Surroundings): EnquiryForm {
  const minis = around.studio.miniDay.get(start.miniDayId);
  const known = {
    clientId: around.studio.client.get(start.clientId)?.id ?? "",
    date: isDay(start.date) ? start.date : undefined,
    miniDayId: minis?.id,
    typeId: minis?.typeId,
    package: minis?.package,
    price: minis?.price,
    followUpOn: usualFollowUp(around.today),
  };
  return enquiryToForm(known, around);
}

type Elsewhere = "newClientName" | "newClientPhone" | "newClientEmail" | "askedFor";

function fromForm(
  studio: Studio,
  form: EnquiryForm,
  currency: string,
): Saved<Enquiry, EnquiryForm, Elsewhere> {
  const [source, minis] = [form.source.trim(), studio.miniDay.get(form.miniDayId)];
  return {
    clientId: form.clientId,
    date: unlessBlank(form.askedFor),
    typeId: unlessBlank(form.typeId),
    package: bookedPackageFromForm(form.package),
    price: toAmount(typedMoney(form.price, currency)) || undefined,
    source:
      knownSources(studio).find((known) => fold(known) === fold(source)) ?? unlessBlank(source),
    followUpOn: form.followUpOn,
    notes: unlessBlank(form.notes),
    // Another date takes it off the day's waiting list.
    miniDayId: minis && minis.date !== form.askedFor ? undefined : unlessBlank(form.miniDayId),
    otherShootIds: otherShootIdsOf(studio, { clientId: form.clientId, date: form.askedFor }),
  };
}

export function saveEnquiry(
  id: string,
  opened: { enquiry: Enquiry; form: EnquiryForm } | undefined,
  form: EnquiryForm,
  currency: string,
): Edit {
  return (studio, context) => {
    const fields = fromForm(studio, form, currency);
    const client = clientToForm({
      name: form.newClientName.trim(),
      phone: form.newClientPhone,
      email: form.newClientEmail,
    });
    return [
      ...(client.name ? addClient(form.clientId, client)(studio, context) : []),
      ...(fields.price ? pinCurrency(studio, currency) : []),
      opened
        ? saveFields(opened.enquiry, fromForm(studio, opened.form, currency), fields)
        : create("enquiry", id, { ...fields, createdAt: context.now }),
    ];
  };
}
