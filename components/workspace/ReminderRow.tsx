import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { size, space, TIGHT_SCALE } from "@/constants/theme";
import type { Reminder } from "@/domain/records";
import { shootInWords } from "@/domain/shoots/shootList";
import { clockAt, dayAt, instantOf } from "@/domain/time";
import { markReminder, putOffUntilTomorrow } from "@/domain/workspace/reminders";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useTimeOfDay, useToday } from "@/hooks/useClock";
import { useFormats } from "@/hooks/useFormats";
import { useStudio } from "@/hooks/usePlanner";
import { feelTick } from "@/services/haptics";
import { perform } from "@/store/perform";
import { dotted, spoken } from "@/utils/text";

import { Tappable } from "../Tappable";
import { TickMark } from "../TickRow";
import { Caption, Txt } from "../Txt";

interface ReminderRowProps {
  reminder: Reminder;
  inShoot?: boolean;
  oneLine?: boolean;
  /** A button in place of Snooze. */
  control?: ReactNode;
}

export function ReminderRow({
  reminder,
  inShoot,
  oneLine,
  control,
}: ReminderRowProps): ReactElement {
  const { id, title, done, dueAt } = reminder;
  const navigation = useAppNavigation();
  const formats = useFormats();
  const today = useToday();
  const now = instantOf(today, useTimeOfDay());
  const link = shootInWords(useStudio(), inShoot ? undefined : reminder.shootId, formats);
  const due = new Date(dueAt);
  const overdue = !done && due < now;
  const when = dotted(formats.moment(dueAt, today), overdue && "Overdue");
  const whenInBrief = dayAt(due) < today ? "Overdue" : formats.time(clockAt(due));

  function tick(): Promise<boolean> {
    feelTick();
    return perform(markReminder(reminder, !done), done ? "Reminder reopened" : "Reminder done");
  }

  return (
    <View style={[styles.row, oneLine && styles.low]}>
      <Tappable
        role="checkbox"
        aria-checked={done}
        label={title}
        onPress={tick}
        style={styles.tick}
      >
        <TickMark ticked={done} />
      </Tappable>
      <Tappable
        label={spoken(title, when, link)}
        onPress={() => navigation.navigate("EditReminder", { id })}
        style={oneLine ? styles.wordsInLine : styles.words}
      >
        <Txt
          fill={oneLine}
          numberOfLines={oneLine ? 1 : 2}
          struck={done}
          color={done ? "quiet" : "ink"}
        >
          {title}
        </Txt>
        <Caption
          color={overdue ? "error" : "quiet"}
          maxFontSizeMultiplier={oneLine ? TIGHT_SCALE : undefined}
        >
          {oneLine ? whenInBrief : when}
        </Caption>
        {link && !oneLine ? <Caption numberOfLines={1}>{link}</Caption> : null}
      </Tappable>
      {control}
      {!control && !done && dayAt(due) <= today && (
        <Tappable
          label={`Snooze, ${title}, until tomorrow`}
          onPress={() => perform(putOffUntilTomorrow(reminder), "Put off until tomorrow")}
          style={styles.later}
        >
          <Txt variant="control" color="link" maxFontSizeMultiplier={TIGHT_SCALE}>
            Snooze
          </Txt>
        </Tappable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", minHeight: size.row, paddingRight: space.md },
  tick: { justifyContent: "center", paddingLeft: space.md, paddingRight: space.snug },
  words: { flex: 1, justifyContent: "center", paddingVertical: space.sm },
  low: { minHeight: size.input },
  wordsInLine: { flex: 1, flexDirection: "row", alignItems: "center", gap: space.sm },
  later: { justifyContent: "center", paddingLeft: space.sm },
});
