import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";

import { space } from "@/constants/theme";
import { spoken } from "@/utils/text";

import { Icon } from "./Icon";
import { rowStyle } from "./IconRow";
import { Row, Stack } from "./Stack";
import { Tappable } from "./Tappable";
import { Caption, Txt } from "./Txt";

export function TickMark({ ticked }: { ticked: boolean }): ReactElement {
  return (
    <Icon
      name={ticked ? "checkmark-circle" : "ellipse-outline"}
      size={24}
      color={ticked ? "emblem" : "quiet"}
    />
  );
}

interface TickRowProps {
  title: string;
  detail?: string;
  ticked: boolean;
  /** For a task, which is crossed out once ticked. */
  crossesOut?: boolean;
  onChange(ticked: boolean): void;
  /** A button at the right. */
  children?: ReactNode;
}

export function TickRow({
  title,
  detail,
  ticked,
  crossesOut,
  onChange,
  children,
}: TickRowProps): ReactElement {
  const struck = crossesOut && ticked;
  return (
    <Row style={styles.row}>
      <Tappable
        role="checkbox"
        aria-checked={ticked}
        label={spoken(title, detail)}
        onPress={() => onChange(!ticked)}
        style={[rowStyle, styles.tick]}
      >
        <TickMark ticked={ticked} />
        <Stack fill>
          <Txt struck={struck} color={struck ? "quiet" : "ink"}>
            {title}
          </Txt>
          {detail ? <Caption>{detail}</Caption> : null}
        </Stack>
      </Tappable>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingRight: space.sm },
  tick: { flex: 1, paddingRight: 0 },
});
