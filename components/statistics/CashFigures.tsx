import type { ReactElement } from "react";

import { plus } from "@/domain/money";
import { type CashReport, cashReport } from "@/domain/statistics/cash";
import type { Period } from "@/domain/statistics/period";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useFormats } from "@/hooks/useFormats";
import { useStudio } from "@/hooks/usePlanner";
import { exportCash } from "@/store/exportActions";

import { FigureTile, TilePair } from "../FigureTile";
import { rowStyle } from "../IconRow";
import { PillButton } from "../PillButton";
import { RowSection } from "../Section";
import { Row, Stack } from "../Stack";
import { Caption, Txt } from "../Txt";
import { Breakdown } from "./Breakdown";

const TILES = [
  ["moneyIn", "Money in"],
  ["refunds", "Refunds"],
  ["expenses", "Expenses"],
  ["net", "Net"],
] as const;

function MonthRow({
  month,
  flow,
  lastYear,
  compares,
}: CashReport["months"][number] & { compares: boolean }): ReactElement {
  const formats = useFormats();
  const { money } = formats;
  return (
    <Row role="group" aria-label={formats.month(month)} style={rowStyle}>
      <Stack fill>
        <Row wrap apart>
          <Txt variant="strong">{formats.month(month)}</Txt>
          <Txt variant="strong">{money(flow.net)}</Txt>
        </Row>
        <Row wrap apart gap="xs">
          <Caption>{`${money(flow.moneyIn)} in · ${money(plus(flow.refunds, flow.expenses))} out`}</Caption>
          {compares && <Caption>{`Last year ${money(lastYear.net)}`}</Caption>}
        </Row>
      </Stack>
    </Row>
  );
}

export function CashFigures({ period }: { period: Period }): ReactElement {
  const navigation = useAppNavigation();
  const { money } = useFormats();
  const { flow, lastYear, months, byCategory } = cashReport(useStudio(), period);
  const compares = Object.values(lastYear).some((figure) => figure !== 0);
  return (
    <>
      <TilePair>
        {TILES.map(([figure, label]) => (
          <FigureTile
            key={figure}
            label={label}
            figure={money(flow[figure])}
            note={compares ? `Last year ${money(lastYear[figure])}` : undefined}
          />
        ))}
      </TilePair>
      <Row wrap>
        <PillButton grow label="Add expense" onPress={() => navigation.navigate("NewExpense")} />
        <PillButton grow label="Export CSV" onPress={() => exportCash(period)} />
      </Row>
      <RowSection title="By month">
        {months.map((month) => (
          <MonthRow key={month.month} {...month} compares={compares} />
        ))}
      </RowSection>
      <Breakdown title="Expenses by category" shares={byCategory} thing="expense" />
    </>
  );
}
