import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { radius, space } from "@/constants/theme";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { usePalette } from "@/hooks/usePalette";

import { Icon } from "./Icon";
import { Txt } from "./Txt";

const ICONS = { neutral: "information-circle", caution: "warning", bad: "alert-circle" } as const;

interface CalloutProps {
  tone: keyof typeof ICONS;
  children: string;
}

export function Callout({ tone, children }: CalloutProps): ReactElement {
  useAnnouncement(tone === "bad" ? children : undefined);
  const { tint, ink } = usePalette().tones[tone];
  return (
    <View
      role={tone === "bad" ? "alert" : "status"}
      aria-live={tone === "bad" ? undefined : "polite"}
      style={[styles.callout, { backgroundColor: tint }]}
    >
      <Icon name={ICONS[tone]} size={19} ink={ink} />
      <Txt variant="caption" fill style={{ color: ink }}>
        {children}
      </Txt>
    </View>
  );
}

export function Warnings({ sentences }: { sentences: string[] }): ReactElement | null {
  return sentences.length > 0 ? <Callout tone="caution">{sentences.join("\n")}</Callout> : null;
}

const styles = StyleSheet.create({
  callout: { flexDirection: "row", gap: space.sm, padding: space.snug, borderRadius: radius.input },
});
