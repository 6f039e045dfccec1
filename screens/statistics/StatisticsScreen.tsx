import { type ReactElement, useState } from "react";

import { LinkButton } from "@/components/LinkButton";
import { ListPage } from "@/components/page/ListPage";
import { TopBar } from "@/components/page/TopBar";
import { BesideShoot } from "@/components/shoots/BesideShoot";
import { ShootRow } from "@/components/shoots/ShootRow";
import { BookingFigures } from "@/components/statistics/BookingFigures";
import { CashFigures } from "@/components/statistics/CashFigures";
import { CashRow } from "@/components/statistics/CashRow";
import { PeriodPicker } from "@/components/statistics/PeriodPicker";
import { unpaidIn } from "@/domain/payments/unpaid";
import type { Shoot } from "@/domain/records";
import { type Movement, movementsIn } from "@/domain/statistics/cash";
import {
  type Period,
  periodAround,
  periodHolding,
  periodProblem,
} from "@/domain/statistics/period";
import { useJustSaved } from "@/hooks/useJustSaved";
import { useShootSelection } from "@/hooks/useShootSelection";
import { useSurroundings } from "@/hooks/useSurroundings";

export function StatisticsScreen(): ReactElement {
  const { studio, today } = useSurroundings();
  const [period, setPeriod] = useState(periodAround("month", today));
  const [showsCash, setShowsCash] = useState(false);
  const unpaid = showsCash ? [] : unpaidIn(studio, period);
  const movements = showsCash ? movementsIn(studio, period).reverse() : [];
  const selection = useShootSelection(
    unpaid[0]?.id ?? movements.find(({ kind }) => kind === "payment")?.shootId,
  );
  const saved = useJustSaved(
    (id) => (showsCash ? studio.expense.get(id) : undefined),
    ({ date }) => setPeriod(periodHolding(period, date)),
  );
  const Figures = showsCash ? CashFigures : BookingFigures;
  const listTitle = showsCash ? "Payments and expenses" : "Unpaid shoots";
  const withinOneYear = period.to.startsWith(period.from.slice(0, 4));

  function changePeriod(next: Period): void {
    setPeriod(next);
    selection.clear();
  }

  function changeView(): void {
    setShowsCash(!showsCash);
    selection.clear();
  }

  return (
    <BesideShoot shootId={selection.paneId}>
      <ListPage<Shoot | Movement>
        header={
          <TopBar title={showsCash ? "Cash" : "Statistics"}>
            <LinkButton tight label={showsCash ? "Bookings" : "Cash"} onPress={changeView} />
          </TopBar>
        }
        intro={
          <>
            <PeriodPicker period={period} onChange={changePeriod} />
            {!periodProblem(period) && <Figures period={period} />}
          </>
        }
        items={showsCash ? movements : unpaid}
        scrollTo={saved}
        headingOf={({ date }) =>
          withinOneYear ? listTitle : `${listTitle} in ${date.slice(0, 4)}`
        }
        renderRow={(item) =>
          item.kind !== "shoot" ? (
            <CashRow movement={item} selection={selection} />
          ) : (
            <ShootRow
              shoot={item}
              figure="remaining"
              selected={item.id === selection.selectedId}
              onOpen={selection.open}
            />
          )
        }
      />
    </BesideShoot>
  );
}
