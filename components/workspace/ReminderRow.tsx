import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { size, space, TIGHT_SCALE } from "@/constants/theme";
import type { Reminder } from "@/domain/records";
import { shootInWords } from "@/domain/shoots/shootList";
import { dayAt, instantOf } from "@/domain/time";
import { markReminder, putOffUntilTomorrow } from "@/domain/workspace/reminders";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useTimeOfDay, useToday } from "@/hooks/useClock";
import { useFormats } from "@/hooks/useFormats";
import { useStudio } from "@/hooks/usePlanner";
import { feelTick } from "@/services/haptics";
import { perform } from "@/store/perform";
import { isSecondTap } from "@/utils/doubleTap";
import { dotted, spoken } from "@/utils/text";

import { Tappable } from "../Tappable";
import { TickMark } from "../TickRow";
import { Caption, Txt } from "../Txt";

export function ReminderRow({
  reminder,
  inShoot,
}: {
  reminder: Reminder;
  inShoot?: boolean;
}): ReactElement {
  const { id, title, done, dueAt } = reminder;
  const navigation = useAppNavigation();
  const formats = useFormats();
  const today = useToday();
  const now = instantOf(today, useTimeOfDay());
  const link = shootInWords(useStudio(), inShoot ? undefined : reminder.shootId, formats);
  const overdue = !done && new Date(dueAt) < now;
  const when = dotted(formats.moment(dueAt, today), overdue && "Overdue");

  function tick(): void {
    if (isSecondTap()) return;
    feelTick();
    void perform(markReminder(reminder, !done), done ? "Reminder reopened" : "Reminder done");
  }

  return (
    <View style={styles.row}>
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
        style={styles.words}
      >
        <Txt numberOfLines={2} struck={done} color={done ? "quiet" : "ink"}>
          {title}
        </Txt>
        <Caption color={overdue ? "error" : "quiet"}>{when}</Caption>
        {link ? <Caption numberOfLines={1}>{link}</Caption> : null}
      </Tappable>
      {!done && dayAt(new Date(dueAt)) <= today && (
        <Tappable
          label={`Snooze, ${title}, until tomorrow`}
          onPress={() =>
            isSecondTap() || perform(putOffUntilTomorrow(reminder), "Put off until tomorrow")
          }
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
  later: { justifyContent: "center", paddingLeft: space.sm },
});
