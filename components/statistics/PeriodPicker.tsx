import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import {
  asKind,
  customPeriod,
  type Period,
  periodInWords,
  periodProblem,
  stepped,
} from "@/domain/statistics/period";
import { endAfterNewStart } from "@/domain/time";
import { useToday } from "@/hooks/useClock";
import { useFormats } from "@/hooks/useFormats";

import { DayButton } from "../form/DayField";
import { FieldProblem } from "../form/FieldProblem";
import { Segments } from "../Segments";
import { Row, Stack } from "../Stack";
import { Stepper } from "../Stepper";
import { Txt } from "../Txt";

const KINDS = { month: "Month", year: "Year", custom: "Custom" };
const END_WIDTH = 150;

interface PeriodPickerProps {
  period: Period;
  onChange(period: Period): void;
}

export function PeriodPicker({ period, onChange }: PeriodPickerProps): ReactElement {
  const formats = useFormats();
  const today = useToday();
  return (
    <Stack gap="xs">
      <Segments
        label="Period"
        options={KINDS}
        value={period.kind}
        onChange={(kind) => onChange(asKind(period, kind, today))}
      />
      <Stepper unit="period" onStep={(step) => onChange(stepped(period, step))}>
        <Txt variant="subheading" aria-live="polite" fill centered>
          {periodInWords(period, formats)}
        </Txt>
      </Stepper>
      {period.kind === "custom" && (
        <Row wrap>
          <View style={styles.end}>
            <DayButton
              label="From"
              width={END_WIDTH}
              chosen={period.from}
              onPick={(from) => onChange(customPeriod(from, endAfterNewStart(period, from)))}
            />
          </View>
          <View style={styles.end}>
            <DayButton
              label="To"
              width={END_WIDTH}
              chosen={period.to}
              onPick={(to) => onChange(customPeriod(period.from, to))}
            />
          </View>
        </Row>
      )}
      <FieldProblem message={periodProblem(period)} />
    </Stack>
  );
}

const styles = StyleSheet.create({ end: { flexGrow: 1, flexBasis: END_WIDTH } });
