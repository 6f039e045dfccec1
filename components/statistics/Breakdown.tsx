import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { space } from "@/constants/theme";
import { type Hundredths, total } from "@/domain/money";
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
  const whole = total(shares, ({ sum }) => sum);
  return (
    <RowSection title={title}>
      {shares.map(({ name, count, sum }) => (
        <ShareRow key={name} name={name} detail={counted(count, thing)} sum={sum} whole={whole} />
      ))}
    </RowSection>
  );
}

interface ShareRowProps {
  name: string;
  detail: string;
  sum: Hundredths;
  /** Without it there is no bar. */
  whole?: Hundredths;
}

export function ShareRow({ name, detail, sum, whole }: ShareRowProps): ReactElement {
  const { money } = useFormats();
  return (
    <Stack accessible gap="sm" style={styles.share}>
      <Row wrap style={styles.words}>
        <Txt variant="strong" style={styles.name}>
          {name}
        </Txt>
        <Caption style={styles.count}>{detail}</Caption>
        <Txt variant="strong" style={styles.sum}>
          {money(sum)}
        </Txt>
      </Row>
      {whole !== undefined && <Meter part={sum} whole={whole} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  share: { paddingHorizontal: space.md, paddingVertical: 14 },
  words: { rowGap: 0 },
  name: { flexShrink: 1 },
  sum: { marginLeft: "auto" },
  count: { flexGrow: 1 },
});
