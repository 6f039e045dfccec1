import { sortedBy } from "@/utils/collections";

import type { Hundredths } from "../money";
import { balanceOf } from "../payments/balance";
import { likelyDoubles } from "../payments/doubles";
import { unpaidIn } from "../payments/unpaid";
import type { Payment, Shoot } from "../records";
import { isStillToDo } from "../shoots/schedule";
import { shootsIn } from "../shoots/shootList";
import { derivedFrom, type Studio } from "../studio";
import { type Day, dayAt, daysAfter } from "../time";
import { editingQueue, urgencyOf } from "./delivery";
import { dueDateOf, isOverdue } from "./terms";

const DAYS_FOR_DEPOSIT = 7;

export type AttentionItem = { shoot: Shoot } & (
  | { about: "balance" | "deposit"; amount: Hundredths }
  | { about: "delivery"; deadline: Day }
  | { about: "completion" }
  | { about: "double"; payment: Payment }
);

const confirmedOn = (shoot: Shoot): Day =>
  shoot.confirmedOn ?? dayAt(new Date(shoot.createdAt ?? shoot.updatedAt));

const stillOpen = derivedFrom(["shoot"], (studio) => shootsIn(studio).filter(isStillToDo));

/** What is owed, either way. Money comes first, then pictures, deposits and loose ends. */
export function attentionItemsOn(studio: Studio, today: Day): AttentionItem[] {
  const [balances, deposits]: [AttentionItem[], AttentionItem[]] = [[], []];
  const aWeekAgo = daysAfter(today, -DAYS_FOR_DEPOSIT);
  for (const shoot of unpaidIn(studio)) {
    const balance = balanceOf(studio, shoot);
    if (isOverdue(shoot, balance, today))
      balances.push({ shoot, about: "balance", amount: balance.remaining });
    else if (
      shoot.status === "confirmed" &&
      balance.depositMissing > 0 &&
      confirmedOn(shoot) <= aWeekAgo
    ) {
      deposits.push({ shoot, about: "deposit", amount: balance.depositMissing });
    }
  }
  const unfinished = stillOpen(studio)
    .filter(({ date }) => date < today)
    .map((shoot): AttentionItem => ({ shoot, about: "completion" }));
  const deliveries = editingQueue(studio)
    .filter(({ deadline }) => urgencyOf(deadline, today) !== "later")
    .map((delivery): AttentionItem => ({ ...delivery, about: "delivery" }));
  const doubles = likelyDoubles(studio).flatMap((payment): AttentionItem[] => {
    const shoot = studio.shoot.get(payment.shootId);
    return shoot ? [{ shoot, about: "double", payment }] : [];
  });
  return [
    ...doubles,
    ...sortedBy(balances, ({ shoot }) => dueDateOf(shoot)),
    ...deliveries,
    ...deposits,
    ...unfinished,
  ];
}
