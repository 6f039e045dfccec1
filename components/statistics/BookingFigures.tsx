import type { ReactElement } from "react";

import { totalsOf } from "@/domain/payments/balance";
import { unpaidBefore } from "@/domain/payments/unpaid";
import { bookingReport } from "@/domain/statistics/bookings";
import type { Period } from "@/domain/statistics/period";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useFormats } from "@/hooks/useFormats";
import { useStudio } from "@/hooks/usePlanner";
import { counted } from "@/utils/text";

import { FigureTile, TilePair } from "../FigureTile";
import { RowCard } from "../FlatCard";
import { IconRow } from "../IconRow";
import { NothingHere } from "../NothingHere";
import { Stack } from "../Stack";
import { Breakdown } from "./Breakdown";
import { ColumnChart } from "./ColumnChart";
import { SourceFigures } from "./SourceFigures";

export function BookingFigures({ period }: { period: Period }): ReactElement {
  const navigation = useAppNavigation();
  const studio = useStudio();
  const { money } = useFormats();
  const { totals, chart, byType, byStatus } = bookingReport(studio, period);
  const earlier = totalsOf(studio, unpaidBefore(studio, period.from));
  return (
    <>
      <Stack gap="sm">
        <TilePair>
          <FigureTile
            label="Booked revenue"
            figure={money(totals.booked)}
            note={counted(totals.count, "shoot")}
          />
          <FigureTile label="Deposits" figure={money(totals.deposits)} note="agreed, paid or not" />
        </TilePair>
        <TilePair>
          <FigureTile label="Received" figure={money(totals.received)} />
          <FigureTile label="Remaining" figure={money(totals.remaining)} />
        </TilePair>
      </Stack>
      {earlier.count > 0 && (
        <RowCard>
          <IconRow
            icon="wallet"
            title={`${money(earlier.remaining)} unpaid from earlier`}
            detail={`${counted(earlier.count, "shoot")} before this period`}
            onPress={() => navigation.navigate("Unpaid", { before: period.from })}
          />
        </RowCard>
      )}
      <ColumnChart subject="Booked" chart={chart} />
      <Breakdown title="By shoot type" shares={byType} thing="shoot" />
      <Breakdown title="By shoot status" shares={byStatus} thing="shoot" />
      <SourceFigures period={period} />
      {totals.count === 0 && (
        <NothingHere
          compact
          icon="stats-chart"
          title="No shoots in this period"
          sentence="Choose another period, or book one."
          action={{ label: "Add shoot", onPress: () => navigation.navigate("NewShoot") }}
        />
      )}
      {totals.count > 0 && totals.remaining === 0 && (
        <NothingHere
          compact
          icon="wallet"
          title="No unpaid shoots"
          sentence="Everything in this period is paid."
        />
      )}
    </>
  );
}
