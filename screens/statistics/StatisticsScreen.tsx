import { type ReactElement, useState } from "react";

import { ListPage } from "@/components/page/ListPage";
import { TopBar } from "@/components/page/TopBar";
import { BesideShoot } from "@/components/shoots/BesideShoot";
import { ShootRow } from "@/components/shoots/ShootRow";
import { BookingFigures } from "@/components/statistics/BookingFigures";
import { PeriodPicker } from "@/components/statistics/PeriodPicker";
import { unpaidIn } from "@/domain/statistics/bookings";
import { periodAround, periodProblem } from "@/domain/statistics/period";
import { useToday } from "@/hooks/useClock";
import { useStudio } from "@/hooks/usePlanner";
import { useShootSelection } from "@/hooks/useShootSelection";

export function StatisticsScreen(): ReactElement {
  const today = useToday();
  const [period, setPeriod] = useState(periodAround("month", today));
  const unpaid = unpaidIn(useStudio(), period);
  const { paneId, selectedId, open, clear } = useShootSelection(unpaid[0]?.id);
  const withinOneYear = period.to.startsWith(period.from.slice(0, 4));

  return (
    <BesideShoot shootId={paneId}>
      <ListPage
        header={<TopBar title="Statistics" />}
        intro={
          <>
            <PeriodPicker
              period={period}
              onChange={(next) => {
                setPeriod(next);
                clear();
              }}
            />
            {!periodProblem(period) && <BookingFigures period={period} />}
          </>
        }
        items={unpaid}
        headingOf={({ date }) =>
          withinOneYear ? "Unpaid shoots" : `Unpaid shoots in ${date.slice(0, 4)}`
        }
        renderRow={(shoot) => (
          <ShootRow
            shoot={shoot}
            figure="remaining"
            selected={shoot.id === selectedId}
            onOpen={open}
          />
        )}
      />
    </BesideShoot>
  );
}
