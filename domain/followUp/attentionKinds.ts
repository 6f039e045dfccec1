import { oncePer, sortedBy } from "@/utils/collections";
import { counted, listed, onLines, spoken, withCommas } from "@/utils/text";

import { clientNameOf } from "../clients/clientList";
import type { Surroundings } from "../describe";
import { dueEnquiries } from "../enquiries/enquiries";
import { askedInWords, enquiryInWords, quotedInWords } from "../enquiries/enquiriesInWords";
import { type BilledTwice, shootsBilledTwice } from "../invoices/billedTwice";
import { familiesLeftBehind } from "../miniDays/miniDays";
import { type Hundredths, total } from "../money";
import { doubleInWords, likelyDoubles } from "../payments/doubles";
import { standingOf } from "../payments/due";
import { unpaidIn } from "../payments/unpaid";
import type { Enquiry, MiniDay, Payment, Shoot, Unread } from "../records";
import { type DoubleBooking, doubleBookings } from "../shoots/overlaps";
import { isPast, isStillRunning } from "../shoots/running";
import { firstStart, shootsIn } from "../shoots/shootList";
import { isStillToDo } from "../shoots/status";
import { shootsToCheck, unreadInWords } from "../shoots/unread";
import { derivedFrom, type Studio } from "../studio";
import { type Day, type Now } from "../time";
import { deliveryInWords, editingQueue, urgencyOf } from "./delivery";

interface LateMoney {
  shoot: Shoot;
  amount: Hundredths;
  since: Day;
}

/** What each kind of attention knows of an item. */
export interface Findings {
  clash: DoubleBooking;
  leftBehind: { shoot: Shoot; day: MiniDay };
  double: { shoot: Shoot; payment: Payment };
  billedTwice: BilledTwice;
  balance: LateMoney;
  enquiry: { enquiry: Enquiry };
  delivery: { shoot: Shoot; deadline: Day };
  deposit: LateMoney;
  unread: { shoot: Shoot; unread: Unread[] };
  completion: { shoot: Shoot };
}

export type AttentionKind = keyof Findings;

interface Description<Finding> {
  heading: string;
  icon:
    | "warning"
    | "people"
    | "copy"
    | "help-circle"
    | "wallet"
    | "mail-unread"
    | "images"
    | "cash"
    | "checkmark-circle";
  /** The most pressing first. */
  find(studio: Studio, now: Now): Finding[];
  oneInWords(finding: Finding, around: Surroundings): string;
  /** Their count or sum. */
  allInWords(findings: Finding[], around: Surroundings): string;
}

const stillOpen = derivedFrom(["shoot"], (studio) => shootsIn(studio).filter(isStillToDo));

const sumOf = (findings: { amount: Hundredths }[]): Hundredths =>
  total(findings, ({ amount }) => amount);

/** Two kinds ask for these. */
const standingsIn = oncePer((studio: Studio) =>
  oncePer((now: Now) =>
    unpaidIn(studio).map((shoot) => ({ shoot, ...standingOf(studio, shoot, now) })),
  ),
);

function lateMoney(studio: Studio, now: Now, which: "overdue" | "lateDeposit"): LateMoney[] {
  const late = standingsIn(studio)(now).flatMap(({ shoot, [which]: amount, next }) =>
    amount > 0 && next ? { shoot, amount, since: next.dueOn } : [],
  );
  return sortedBy(late, ({ since }) => since);
}

/** In the order in which they are shown. */
export const ATTENTION_KINDS: { [Kind in AttentionKind]: Description<Findings[Kind]> } = {
  clash: {
    heading: "Double-booked",
    icon: "warning",
    find: doubleBookings,
    oneInWords: ({ shoot, others }, { studio, formats }) =>
      `${formats.shortDay(shoot.date)}, ${formats.time(firstStart(shoot))}, clashes with ${listed(others.map((other) => clientNameOf(studio, other)))}`,
    allInWords: ({ length }) => `${counted(length, "shoot")} double-booked`,
  },
  leftBehind: {
    heading: "Not moved with their day",
    icon: "people",
    find: familiesLeftBehind,
    oneInWords: ({ day }, { formats }) =>
      `${day.title} is now on ${spoken(formats.shortDay(day.date), day.location)}`,
    allInWords: ({ length }) => `${counted(length, "mini-session")} left behind`,
  },
  double: {
    heading: "Recorded twice?",
    icon: "copy",
    find: (studio) =>
      likelyDoubles(studio).flatMap((payment) => {
        const shoot = studio.shoot.get(payment.shootId);
        return shoot ? { shoot, payment } : [];
      }),
    oneInWords: ({ payment }, { formats }) => doubleInWords(payment, formats),
    allInWords: ({ length }) => `${counted(length, "payment")} recorded twice?`,
  },
  billedTwice: {
    heading: "Invoiced twice?",
    icon: "copy",
    find: shootsBilledTwice,
    oneInWords: ({ amount }, { formats }) =>
      `Its invoices come to ${formats.money(amount)} more than its total`,
    allInWords: ({ length }) => `${counted(length, "shoot")} invoiced twice?`,
  },
  balance: {
    heading: "Overdue",
    icon: "wallet",
    find: (studio, now) => lateMoney(studio, now, "overdue"),
    oneInWords: ({ since, amount }, { formats }) =>
      `${formats.money(amount)} overdue since ${formats.shortDay(since)}`,
    allInWords: (findings, { formats }) => `${formats.money(sumOf(findings))} overdue`,
  },
  enquiry: {
    heading: "Enquiries to follow up",
    icon: "mail-unread",
    find: (studio, now) => dueEnquiries(studio, now.today).map((enquiry) => ({ enquiry })),
    oneInWords: ({ enquiry }, around) =>
      onLines(
        enquiryInWords(enquiry, around),
        quotedInWords(enquiry, around) ?? askedInWords(enquiry, around),
      ),
    allInWords: ({ length }) => `${counted(length, "enquiry", "enquiries")} to follow up`,
  },
  delivery: {
    heading: "To deliver",
    icon: "images",
    find: (studio, now) =>
      editingQueue(studio).filter(
        ({ shoot, deadline }) =>
          urgencyOf(deadline, now.today) !== "later" && !isStillRunning(shoot, now),
      ),
    oneInWords: deliveryInWords,
    allInWords(findings, { today }) {
      const late = findings.filter(({ deadline }) => urgencyOf(deadline, today) === "late").length;
      if (late === findings.length) return counted(late, "late delivery", "late deliveries");
      return `${withCommas(findings.length)} to deliver${late > 0 ? `, ${withCommas(late)} late` : " this week"}`;
    },
  },
  deposit: {
    heading: "Deposit missing",
    icon: "cash",
    find: (studio, now) => lateMoney(studio, now, "lateDeposit"),
    oneInWords: ({ amount, since }, { formats }) =>
      `${formats.money(amount)} missing since ${formats.shortDay(since)}`,
    allInWords: (findings, { formats }) => `${formats.money(sumOf(findings))} missing in deposits`,
  },
  unread: {
    heading: "To check",
    icon: "help-circle",
    find: shootsToCheck,
    oneInWords: ({ shoot, unread }, { formats }) =>
      `Check the ${unreadInWords(unread)} for ${formats.shortDay(shoot.date)}`,
    allInWords: ({ length }) => `${counted(length, "imported shoot")} to check`,
  },
  completion: {
    heading: "Not marked completed",
    icon: "checkmark-circle",
    find: (studio, now) =>
      stillOpen(studio).flatMap((shoot) => (isPast(shoot, now) ? { shoot } : [])),
    oneInWords: ({ shoot }, { formats }) =>
      `${formats.shortDay(shoot.date)} is not marked completed`,
    allInWords: ({ length }) => `${counted(length, "shoot")} to mark completed`,
  },
};
