import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { space, TIGHT_SCALE } from "@/constants/theme";
import type { Reminder } from "@/domain/records";
import { shootInWords } from "@/domain/shoots/shootList";
import { clockAt, dayAt, instantOf } from "@/domain/time";
import { markReminder, putOffUntilTomorrow } from "@/domain/workspace/reminders";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useTimeOfDay, useToday } from "@/hooks/useClock";
import { useFormats } from "@/hooks/useFormats";
import { useStudio } from "@/hooks/usePlanner";
import { perform } from "@/store/perform";
import { dotted, spoken } from "@/utils/text";

import { Tappable } from "../Tappable";
import { Caption, Txt } from "../Txt";
import { TodoLine } from "./TodoLine";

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

  const snooze = !done && dayAt(due) <= today && (
    <Tappable
      label={`Snooze, ${title}, until tomorrow`}
      onPress={() => perform(putOffUntilTomorrow(reminder), "Put off until tomorrow")}
      style={styles.later}
    >
      <Txt variant="control" color="link" maxFontSizeMultiplier={TIGHT_SCALE}>
        Snooze
      </Txt>
    </Tappable>
  );

  return (
    <TodoLine
      tickLabel={title}
      ticked={done}
      onTick={() =>
        perform(markReminder(reminder, !done), done ? "Reminder reopened" : "Reminder done")
      }
      label={spoken(title, when, link)}
      onOpen={() => navigation.navigate("EditReminder", { id })}
      low={oneLine}
      controls={control || snooze}
    >
      <View style={oneLine && styles.inLine}>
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
      </View>
    </TodoLine>
  );
}

const styles = StyleSheet.create({
  inLine: { flexDirection: "row", alignItems: "center", gap: space.sm },
  later: { justifyContent: "center", paddingLeft: space.sm },
});
