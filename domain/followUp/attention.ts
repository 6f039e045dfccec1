import { sortedBy } from "@/utils/collections";

import type { Hundredths } from "../money";
import { balanceOf } from "../payments/balance";
import type { Shoot } from "../records";
import { shootsIn } from "../shoots/shootList";
import { isActive } from "../shoots/status";
import type { Studio } from "../studio";
import { type Day, dayAt, daysAfter } from "../time";
import { editingQueue, urgencyOf } from "./delivery";
import { dueDateOf, isOverdue } from "./terms";

const DAYS_FOR_DEPOSIT = 7;

export type Concern = { shoot: Shoot } & (
  | { about: "balance" | "deposit"; amount: Hundredths }
  | { about: "delivery"; deadline: Day }
  | { about: "completion" }
);

const confirmedOn = (shoot: Shoot): Day =>
  shoot.confirmedOn ?? dayAt(new Date(shoot.createdAt ?? shoot.updatedAt));

/** What is owed, either way. Overdue money comes first, then pictures, deposits and loose ends. */
export function concernsOn(studio: Studio, today: Day): Concern[] {
  const [balances, deposits, unfinished]: [Concern[], Concern[], Concern[]] = [[], [], []];
  const aWeekAgo = daysAfter(today, -DAYS_FOR_DEPOSIT);
  for (const shoot of shootsIn(studio).filter(isActive)) {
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
    if (shoot.date < today && shoot.status !== "completed")
      unfinished.push({ shoot, about: "completion" });
  }
  const deliveries = editingQueue(studio)
    .filter(({ deadline }) => urgencyOf(deadline, today) !== "Later")
    .map((delivery): Concern => ({ ...delivery, about: "delivery" }));
  return [
    ...sortedBy(balances, ({ shoot }) => dueDateOf(shoot)),
    ...deliveries,
    ...deposits,
    ...unfinished,
  ];
}
