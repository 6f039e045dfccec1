import type { ReactElement } from "react";

import { type Hundredths, minus, plus } from "@/domain/money";
import { type CashReport, cashReport, type Flow } from "@/domain/statistics/cash";
import type { Period } from "@/domain/statistics/period";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useFormats } from "@/hooks/useFormats";
import { useStudio } from "@/hooks/usePlanner";
import { exportCash } from "@/store/spreadsheetActions";
import { capitalised, dotted, onLines } from "@/utils/text";

import { BelowTheFold } from "../BelowTheFold";
import { FigureTile, TilePair } from "../FigureTile";
import { rowStyle } from "../IconRow";
import { PillButton } from "../PillButton";
import { RowSection } from "../Section";
import { Row, Stack } from "../Stack";
import { Caption, Txt } from "../Txt";
import { Breakdown } from "./Breakdown";

type MonthRowProps = CashReport["months"][number] & {
  compares: boolean;
  taxName: string | undefined;
};

function MonthRow({ month, flow, lastYear, compares, taxName }: MonthRowProps): ReactElement {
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
          <Caption>
            {dotted(
              `${money(flow.moneyIn)} in`,
              `${money(plus(flow.refunds, flow.expenses))} out`,
              flow.tax !== 0 && `${money(flow.tax)} ${taxName}`,
            )}
          </Caption>
          {compares && <Caption>{`Last year ${money(lastYear.net)}`}</Caption>}
        </Row>
      </Stack>
    </Row>
  );
}

export function CashFigures({ period }: { period: Period }): ReactElement {
  const navigation = useAppNavigation();
  const { money } = useFormats();
  const { flow, lastYear, months, byCategory, taxName } = cashReport(useStudio(), period);
  const compares = Object.values(lastYear).some((figure) => figure !== 0);
  const tile = (
    label: string,
    figureIn: (flow: Flow) => Hundredths,
    note?: string,
  ): ReactElement => (
    <FigureTile
      label={label}
      figure={money(figureIn(flow))}
      note={onLines(note, compares && `Last year ${money(figureIn(lastYear))}`)}
    />
  );
  return (
    <>
      <TilePair>
        {tile("Money in", ({ moneyIn }) => moneyIn)}
        {tile("Refunds", ({ refunds }) => refunds)}
        {tile("Expenses", ({ expenses }) => expenses)}
        {tile("Net", ({ net }) => net, taxName && `Includes ${taxName}`)}
        {taxName ? tile(`${capitalised(taxName)} received`, ({ tax }) => tax) : null}
        {taxName ? tile(`Net less ${taxName}`, ({ net, tax }) => minus(net, tax)) : null}
      </TilePair>
      <Row wrap>
        <PillButton grow label="Add expense" onPress={() => navigation.navigate("NewExpense")} />
        <PillButton grow label="Export CSV" onPress={() => exportCash(period)} />
      </Row>
      <RowSection title="By month">
        {months.map((month) => (
          <MonthRow key={month.month} {...month} compares={compares} taxName={taxName} />
        ))}
      </RowSection>
      <BelowTheFold>
        <Breakdown title="Expenses by category" shares={byCategory} thing="expense" />
      </BelowTheFold>
    </>
  );
}
