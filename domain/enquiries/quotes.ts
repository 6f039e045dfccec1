import { sortedBy } from "@/utils/collections";
import { fold, onLines } from "@/utils/text";

import type { Surroundings } from "../describe";
import { type Edit, update } from "../edits";
import type { Formats } from "../formats";
import { type Hundredths, lesser, toHundredths } from "../money";
import { type Bill, billOf } from "../payments/bill";
import { packagesOf } from "../priceList/packages";
import type { Enquiry, Envelope, Package } from "../records";
import { settingsOf } from "../settings";
import { offeredTypes, shootTitle, typeOf } from "../shoots/shootTypes";
import type { Studio } from "../studio";
import { type Day, daysAfter, durationInWords, earlierDay, laterDay } from "../time";
import { dayAskedFor, usualFollowUp } from "./enquiries";
import { letterTo } from "./letter";

export const MOST_OFFERS = 3;
const DAYS_AN_OFFER_STANDS = 14;

/** A package or the enquiry's own price, as a booking made today would bill it. */
export interface Offer extends Pick<Package, "id" | "name" | "minutes" | "includes"> {
  bill: Bill;
  deposit: Hundredths;
  /** It is the one that the enquiry names. */
  isAskedFor: boolean;
}

export interface Quote {
  enquiry: Enquiry;
  offers: Offer[];
  standsUntil: Day;
}

/** `Wedding photography`. */
export const workAskedFor = (studio: Studio, { typeId = "" }: Enquiry): string =>
  shootTitle(studio, { typeId });

/** Without a type it is the whole price list, where a name alone may not tell two apart. */
function packagesFor(studio: Studio, { typeId }: Enquiry): Package[] {
  if (typeId) return packagesOf(studio, typeOf(studio, { typeId }));
  return offeredTypes(studio).flatMap((type) =>
    packagesOf(studio, type).map((each) => ({ ...each, name: `${type.name}, ${each.name}` })),
  );
}

/** Cheapest first. The enquiry's price stands in place of its package's. */
export function offersFor(studio: Studio, enquiry: Enquiry): Offer[] {
  const { tax } = settingsOf(studio);
  function offerOf(source: Omit<Package, keyof Envelope | "typeId"> & { id: string }): Offer {
    const { id, name, minutes, includes, price, deposit } = source;
    return {
      id,
      name,
      minutes,
      includes,
      bill: billOf({ price, tax }, [], []),
      deposit: lesser(toHundredths(deposit), toHundredths(price)),
      isAskedFor: id === enquiry.id,
    };
  }
  const listed = packagesFor(studio, enquiry);
  const named = listed.find(({ name }) => fold(name) === fold(enquiry.package?.name ?? ""));
  const offers = listed.filter((each) => each !== named).map(offerOf);
  const price = enquiry.price ?? named?.price;
  if (price !== undefined) {
    const asked = { name: workAskedFor(studio, enquiry), ...named, ...enquiry.package };
    const deposit = (studio.miniDay.get(enquiry.miniDayId) ?? named)?.deposit ?? 0;
    offers.push(offerOf({ ...asked, id: enquiry.id, price, deposit }));
  }
  return sortedBy(offers, ({ bill }) => bill.total);
}

/** The ids that start ticked: what they asked for, or else the first few. */
export function proposedOffers(offers: Offer[]): string[] {
  const askedFor = offers.filter(({ isAskedFor }) => isAskedFor);
  return (askedFor.length > 0 ? askedFor : offers.slice(0, MOST_OFFERS)).map(({ id }) => id);
}

/** Two weeks on, unless the shoot would be sooner. */
export function proposedLastDay({ date }: Pick<Enquiry, "date">, today: Day): Day {
  const usual = daysAfter(today, DAYS_AN_OFFER_STANDS);
  return date && date >= today ? earlierDay(date, usual) : usual;
}

export const lastDayProblem = (standsUntil: Day, today: Day): string | undefined =>
  standsUntil < today ? "Choose today or a later day." : undefined;

/** `£1,000 plus £200 VAT (20%)`, `Includes £200 VAT (20%)`. Nothing without tax. */
export function taxOnOffer({ bill }: Offer, studio: Studio, formats: Formats): string | undefined {
  const { tax } = settingsOf(studio);
  if (!tax) return undefined;
  const share = `${formats.money(bill.tax)} ${tax.name} (${formats.decimal(tax.rate)}%)`;
  return tax.added ? `${formats.money(bill.sum)} plus ${share}` : `Includes ${share}`;
}

/** A line each, without any bullet that was typed. */
export const includedIn = ({ includes }: Offer): string[] =>
  (includes ?? "")
    .split("\n")
    .map((line) => line.replace(/^\s*[-–•*]\s/, "").trim())
    .filter(Boolean);

export const quoteSubject = (studio: Studio, enquiry: Enquiry): string =>
  `Your quote: ${workAskedFor(studio, enquiry)}`;

export function quoteMessage(
  { enquiry, offers, standsUntil }: Quote,
  { studio, formats }: Surroundings,
): string {
  const { money, fullDay } = formats;
  const day = dayAskedFor(studio, enquiry);
  const paragraphOf = (offer: Offer): string =>
    onLines(
      `${offer.name}${offer.minutes ? ` (${durationInWords(offer.minutes)})` : ""}: ${money(offer.bill.total)}`,
      taxOnOffer(offer, studio, formats),
      ...includedIn(offer).map((line) => `• ${line}`),
      offer.deposit > 0 && `Deposit to book: ${money(offer.deposit)}`,
    );
  return letterTo(
    studio,
    enquiry,
    `Thank you for asking! Here is your quote${day ? ` for ${fullDay(day)}` : ""}.`,
    ...offers.map(paragraphOf),
    `This offer stands until ${fullDay(standsUntil)}. To book, just reply here.`,
  );
}

/** They get some days to answer. A later follow-up that the user chose stays. */
export function noteQuote(enquiry: Enquiry): Edit {
  return (_studio, { today }) => [
    update(enquiry, ({ followUpOn }) => ({
      quotedOn: today,
      followUpOn: laterDay(followUpOn, usualFollowUp(today)),
    })),
  ];
}
