import { type ReactElement, useState } from "react";
import { type FieldValues, useController } from "react-hook-form";

import { Refusal } from "@/domain/edits";
import { withDeviceZone } from "@/domain/places/borders";
import { coordinatesInWords, readCoordinates } from "@/domain/places/coordinates";
import { useToday } from "@/hooks/useClock";
import { ACTIVITIES } from "@/services/errors/explainError";
import { currentPosition } from "@/services/position";
import { errorLog } from "@/store/errors";

import type { FieldProps } from "../form/Labelled";
import { TextField } from "../form/TextField";
import { LinkButton } from "../LinkButton";
import { Row, Stack } from "../Stack";
import { ZoneChips } from "./ZoneChips";

export function CoordinatesField<Form extends FieldValues>({
  control,
  name,
}: Omit<FieldProps<Form>, "label">): ReactElement {
  const { value, onChange } = useController({ control, name }).field;
  const place = readCoordinates(value);
  const today = useToday();
  const [locating, setLocating] = useState(false);
  const [problem, setProblem] = useState<string>();

  async function locate(): Promise<void> {
    setProblem(undefined);
    setLocating(true);
    await currentPosition().then(
      (position) => onChange(coordinatesInWords(withDeviceZone(position, today))),
      (error: unknown) => {
        if (error instanceof Refusal) return setProblem(error.message);
        void errorLog.record("locate", error);
        setProblem(`${ACTIVITIES.locate}. Is location turned on?`);
      },
    );
    setLocating(false);
  }

  return (
    <Stack>
      <TextField
        control={control}
        name={name}
        label="Coordinates"
        placeholder="59.33, 18.07 or a map link"
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
        problem={problem}
        onChangeText={() => setProblem(undefined)}
      />
      <Row>
        <LinkButton
          icon="locate"
          label={locating ? "Finding you…" : "Use my position"}
          onPress={locate}
        />
      </Row>
      {place && (
        <ZoneChips place={place} onChoose={(chosen) => onChange(coordinatesInWords(chosen))} />
      )}
    </Stack>
  );
}
