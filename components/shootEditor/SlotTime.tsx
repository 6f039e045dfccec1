import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";

import { radius, size, space } from "@/constants/theme";
import type { ClockTime } from "@/domain/time";
import { useFormats } from "@/hooks/useFormats";
import { usePalette } from "@/hooks/usePalette";
import { spoken } from "@/utils/text";

import { TimeSheet } from "../form/TimeSheet";
import { Tappable } from "../Tappable";
import { Txt } from "../Txt";

interface SlotTimeProps {
  label: string;
  time: ClockTime;
  invalid?: boolean;
  onPick(time: ClockTime): void;
}

export function SlotTime({ label, time, invalid, onPick }: SlotTimeProps): ReactElement {
  const { page } = usePalette();
  const shown = useFormats().time(time);
  const [open, setOpen] = useState(false);
  return (
    <>
      <Tappable label={spoken(label, shown)} onPress={() => setOpen(true)} style={styles.target}>
        <Txt
          variant="strong"
          color={invalid ? "error" : "ink"}
          style={[styles.time, { backgroundColor: page }]}
        >
          {shown}
        </Txt>
      </Tappable>
      {open && (
        <TimeSheet title={label} chosen={time} onPick={onPick} onClose={() => setOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.input, justifyContent: "center" },
  time: {
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.cell,
    overflow: "hidden",
    fontVariant: ["tabular-nums"],
  },
});
