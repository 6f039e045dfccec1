import type { ReactElement } from "react";
import { useController } from "react-hook-form";

import { readMinutes } from "@/domain/inputRules";
import { familiesToCome } from "@/domain/miniDays/lineUp";
import { delayMiniDay, miniDelaySchema } from "@/domain/miniDays/moves";
import type { MiniDay } from "@/domain/records";
import { appointmentsOf, nextAppointment } from "@/domain/shoots/schedule";
import { firstStart } from "@/domain/shoots/shootList";
import { durationInWords } from "@/domain/time";
import { useNow } from "@/hooks/useClock";
import { useEditor } from "@/hooks/useEditor";
import { useSurroundings } from "@/hooks/useSurroundings";
import { insistOnMoves } from "@/store/miniDayActions";
import { commit } from "@/store/perform";

import { ChipGroup, ChoiceChip } from "../ChoiceChip";
import { DelayField } from "../form/DelayField";
import { FormSheet } from "../form/FormSheet";
import { Labelled } from "../form/Labelled";

export function MiniDelaySheet({ day, onClose }: { day: MiniDay; onClose(): void }): ReactElement {
  const { studio, formats } = useSurroundings();
  const waiting = appointmentsOf(familiesToCome(studio, day));
  const next = nextAppointment(waiting, useNow()) ?? waiting.at(-1);
  const editor = useEditor({
    schema: miniDelaySchema,
    initial: { minutes: "", from: next?.slot.start ?? firstStart(day) },
    async store(form) {
      const minutes = readMinutes(form.minutes) ?? 0;
      const edit = await insistOnMoves(delayMiniDay(day, form.from, minutes));
      await commit(edit, `Moved ${durationInWords(minutes)} later`);
    },
    onStored: onClose,
  });
  const { control } = editor.form;
  const { field: from } = useController({ control, name: "from" });
  return (
    <FormSheet title="Running late" saveLabel="See who moves" editor={editor} onClose={onClose}>
      <DelayField control={control} name="minutes" label="Minutes late" />
      <Labelled label="Starting with">
        <ChipGroup label="Starting with">
          {[...new Set(waiting.map(({ slot }) => slot.start))].map((start) => (
            <ChoiceChip
              key={start}
              label={formats.time(start)}
              chosen={start === from.value}
              onPress={() => from.onChange(start)}
            />
          ))}
        </ChipGroup>
      </Labelled>
    </FormSheet>
  );
}
