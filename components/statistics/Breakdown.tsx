import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { space } from "@/constants/theme";
import { total } from "@/domain/money";
import type { Share } from "@/domain/statistics/breakdowns";
import { useFormats } from "@/hooks/useFormats";
import { counted } from "@/utils/text";

import { Meter } from "../Meter";
import { RowSection } from "../Section";
import { Row, Stack } from "../Stack";
import { Caption, Txt } from "../Txt";

interface BreakdownProps {
  title: string;
  shares: Share[];
  /** What is counted, in the singular. */
  thing: string;
}

export function Breakdown({ title, shares, thing }: BreakdownProps): ReactElement {
  const { money } = useFormats();
  const whole = total(shares, ({ sum }) => sum);
  return (
    <RowSection title={title}>
      {shares.map(({ name, count, sum }) => (
        <Stack key={name} accessible gap="sm" style={styles.share}>
          <Row wrap style={styles.words}>
            <Txt variant="strong" style={styles.name}>
              {name}
            </Txt>
            <Caption style={styles.count}>{counted(count, thing)}</Caption>
            <Txt variant="strong" style={styles.sum}>
              {money(sum)}
            </Txt>
          </Row>
          <Meter part={sum} whole={whole} />
        </Stack>
      ))}
    </RowSection>
  );
}

const styles = StyleSheet.create({
  share: { paddingHorizontal: space.md, paddingVertical: 14 },
  words: { rowGap: 0 },
  name: { flexShrink: 1 },
  sum: { marginLeft: "auto" },
  count: { flexGrow: 1 },
});
