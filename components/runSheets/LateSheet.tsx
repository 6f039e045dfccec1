import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";

import { Refusal } from "@/domain/edits";
import { readMinutes } from "@/domain/inputRules";
import {
  delayFormSchema,
  delayInWords,
  momentsBefore,
  shiftRows,
  squeezeWarning,
  stillToCome,
} from "@/domain/runSheets/delays";
import type { Moment, RunSheet } from "@/domain/runSheets/rows";
import { clockAtMinute, durationInWords } from "@/domain/time";
import { useNow } from "@/hooks/useClock";
import { AS_EDIT, useEditor } from "@/hooks/useEditor";
import { useFormats } from "@/hooks/useFormats";
import { commit } from "@/store/perform";
import { counted, spoken } from "@/utils/text";

import { RowCard } from "../FlatCard";
import { DelayField } from "../form/DelayField";
import { FieldWarning } from "../form/FieldWarning";
import { FormSheet } from "../form/FormSheet";
import { Labelled } from "../form/Labelled";
import { Icon } from "../Icon";
import { rowStyle } from "../IconRow";
import { Stack } from "../Stack";
import { Tappable } from "../Tappable";
import { Caption, Txt } from "../Txt";

export const USUAL_DELAY = 15;

interface LimitRowProps {
  title: string;
  detail?: string;
  warning?: string;
  chosen: boolean;
  onPress(): void;
}

function LimitRow({ title, detail, warning, chosen, onPress }: LimitRowProps): ReactElement {
  return (
    <Tappable
      role="radio"
      aria-checked={chosen}
      label={spoken(title, detail, chosen && warning)}
      onPress={onPress}
      style={rowStyle}
    >
      <Icon
        name={chosen ? "radio-button-on" : "radio-button-off"}
        size={24}
        color={chosen ? "link" : "quiet"}
      />
      <Stack fill>
        <Txt numberOfLines={2}>{title}</Txt>
        {detail ? <Caption>{detail}</Caption> : null}
        {chosen && warning ? <FieldWarning>{warning}</FieldWarning> : null}
      </Stack>
    </Tappable>
  );
}

export function LateSheet({ list, shoot, onClose }: RunSheet & { onClose(): void }): ReactElement {
  const formats = useFormats();
  const now = useNow();
  const words = delayInWords(shoot, now);
  const editor = useEditor({
    schema: delayFormSchema,
    initial: { minutes: String(USUAL_DELAY), fixedId: "" },
    async store(form) {
      const by = readMinutes(form.minutes) ?? 0;
      const rows = momentsBefore(stillToCome(list, shoot, now, by), form.fixedId);
      if (rows.length === 0) throw new Refusal("No row would move. Choose a later one.");
      await commit(
        shiftRows(list, rows, by),
        `${counted(rows.length, "row")} moved by ${durationInWords(by)}`,
      );
    },
    onStored: onClose,
  });
  const { control, setValue } = editor.form;
  const [minutes, fixedId] = useWatch({ control, name: ["minutes", "fixedId"] });
  const delay = readMinutes(minutes) ?? 0;
  const coming = stillToCome(list, shoot, now, delay);
  const moving = momentsBefore(coming, fixedId).length;
  const warning = squeezeWarning(coming, fixedId, delay);

  function outcomeOf({ minute }: Moment, position: number): string {
    const [from, to] = [minute, minute + delay].map((each) => formats.time(clockAtMinute(each)));
    return position < moving ? `${from} moves to ${to}` : `Stays at ${from}`;
  }

  return (
    <FormSheet title={words.action} saveLabel="Move times" editor={editor} onClose={onClose}>
      <DelayField control={control} name="minutes" label={words.minutes} />
      <Labelled label="Move times until">
        <RowCard>
          <LimitRow
            title="The end of the day"
            chosen={moving === coming.length}
            onPress={() => setValue("fixedId", "", AS_EDIT)}
          />
          {coming.map((moment, position) => (
            <LimitRow
              key={moment.item.id}
              title={moment.item.text}
              detail={outcomeOf(moment, position)}
              warning={warning}
              chosen={position === moving}
              onPress={() => setValue("fixedId", moment.item.id, AS_EDIT)}
            />
          ))}
        </RowCard>
      </Labelled>
    </FormSheet>
  );
}
