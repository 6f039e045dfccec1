import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";

import { space } from "@/constants/theme";
import { useAsyncValue } from "@/hooks/useAsyncValue";
import { useToday } from "@/hooks/useClock";
import { useFormats } from "@/hooks/useFormats";
import { entryAsText, type LogEntry } from "@/services/errors/logEntries";
import { errorLog, logAndExplain, shareLog } from "@/store/errors";
import { dotted } from "@/utils/text";

import { Callout } from "../Callout";
import { RowCard } from "../FlatCard";
import { NothingHere } from "../NothingHere";
import { PillButton } from "../PillButton";
import { Stack } from "../Stack";
import { Caption, Txt } from "../Txt";

function LogRow({ what, why, details, firstAt, lastAt }: LogEntry): ReactElement {
  const { moment } = useFormats();
  const today = useToday();
  return (
    <Stack gap="xs" style={styles.row}>
      <Caption>
        {dotted(moment(lastAt, today), firstAt !== lastAt && `First: ${moment(firstAt, today)}`)}
      </Caption>
      <Txt variant="strong">{what}</Txt>
      <Txt>{why}</Txt>
      {details.map((line, position) => (
        <Caption key={position} numberOfLines={1}>
          {line}
        </Caption>
      ))}
    </Stack>
  );
}

/** It needs no records, navigator or toast, since the error pages have none. */
export function ErrorLogView(): ReactElement | null {
  const entries = useAsyncValue(errorLog.read, false).value;
  const [outcome, setOutcome] = useState<{ tone: "neutral" | "bad"; sentence: string }>();
  if (!entries) return null;
  if (entries.length === 0) {
    return (
      <NothingHere
        icon="checkmark-circle"
        title="No errors"
        sentence="If something fails on this device, it is noted here."
      />
    );
  }

  const share = (): Promise<void> =>
    shareLog(entries).then(
      (how) =>
        setOutcome(
          how === "copied" ? { tone: "neutral", sentence: "Copied, ready to paste" } : undefined,
        ),
      (error: unknown) => setOutcome({ tone: "bad", sentence: logAndExplain("share", error) }),
    );
  return (
    <>
      <PillButton icon="share" label="Share log" onPress={share} />
      {outcome && <Callout tone={outcome.tone}>{outcome.sentence}</Callout>}
      <Caption centered>It holds nothing about your clients or your account.</Caption>
      <RowCard>
        {entries.map((entry) => (
          <LogRow key={entryAsText(entry)} {...entry} />
        ))}
      </RowCard>
    </>
  );
}

const styles = StyleSheet.create({ row: { padding: space.md } });
