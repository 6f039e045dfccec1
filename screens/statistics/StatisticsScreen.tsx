import { type ReactElement, useState } from "react";

import { ChipGroup, ChoiceChip } from "@/components/ChoiceChip";
import { ExpenseRow } from "@/components/expenses/ExpenseRow";
import { ListPage } from "@/components/page/ListPage";
import { TopBar } from "@/components/page/TopBar";
import { BesideShoot } from "@/components/shoots/BesideShoot";
import { ShootRow } from "@/components/shoots/ShootRow";
import { BookingFigures } from "@/components/statistics/BookingFigures";
import { CashFigures } from "@/components/statistics/CashFigures";
import { PeriodPicker } from "@/components/statistics/PeriodPicker";
import { expensesIn } from "@/domain/expenses";
import { unpaidIn } from "@/domain/payments/unpaid";
import type { Expense, Shoot } from "@/domain/records";
import { type Period, periodAround, periodProblem } from "@/domain/statistics/period";
import { useShootSelection } from "@/hooks/useShootSelection";
import { useSurroundings } from "@/hooks/useSurroundings";

export function StatisticsScreen(): ReactElement {
  const { studio, today } = useSurroundings();
  const [period, setPeriod] = useState(periodAround("month", today));
  const [showsCash, setShowsCash] = useState(false);
  const unpaid = showsCash ? [] : unpaidIn(studio, period);
  const { paneId, selectedId, open, clear } = useShootSelection(unpaid[0]?.id);
  const Figures = showsCash ? CashFigures : BookingFigures;
  const listTitle = showsCash ? "Each expense" : "Unpaid shoots";
  const withinOneYear = period.to.startsWith(period.from.slice(0, 4));

  function changePeriod(next: Period): void {
    setPeriod(next);
    clear();
  }

  return (
    <BesideShoot shootId={paneId} listsNoShoots={showsCash}>
      <ListPage<Shoot | Expense>
        header={<TopBar title="Statistics" />}
        intro={
          <>
            <ChipGroup label="View">
              <ChoiceChip
                filter
                label="Bookings"
                chosen={!showsCash}
                onPress={() => setShowsCash(false)}
              />
              <ChoiceChip
                filter
                label="Cash"
                chosen={showsCash}
                onPress={() => setShowsCash(true)}
              />
            </ChipGroup>
            <PeriodPicker period={period} onChange={changePeriod} />
            {!periodProblem(period) && <Figures period={period} />}
          </>
        }
        items={showsCash ? expensesIn(studio, period) : unpaid}
        headingOf={({ date }) =>
          withinOneYear ? listTitle : `${listTitle} in ${date.slice(0, 4)}`
        }
        renderRow={(item) =>
          item.kind === "expense" ? (
            <ExpenseRow expense={item} />
          ) : (
            <ShootRow
              shoot={item}
              figure="remaining"
              selected={item.id === selectedId}
              onOpen={open}
            />
          )
        }
      />
    </BesideShoot>
  );
}
