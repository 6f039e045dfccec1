import { type ReactElement, useState } from "react";
import { type FieldValues, useWatch } from "react-hook-form";

import {
  FIRST_NUMBER,
  firstNumberProblem,
  lastNumbered,
  numberAfter,
  shownNumber,
  typedNumber,
} from "@/domain/invoices/numbers";
import { useToday } from "@/hooks/useClock";
import { useStudio } from "@/hooks/usePlanner";

import type { FieldProps } from "../form/Labelled";
import { TextField } from "../form/TextField";
import { LinkButton } from "../LinkButton";
import { Row, Stack } from "../Stack";
import { Caption } from "../Txt";

/** Empty unless the user starts a series. It promises no number, which another device might take. */
export function FirstNumberField<Form extends FieldValues>({
  control,
  name,
}: Pick<FieldProps<Form>, "control" | "name">): ReactElement {
  const studio = useStudio();
  const year = useToday().slice(0, 4);
  const first = typedNumber(useWatch({ control, name }));
  const [isOpened, setIsOpened] = useState(false);
  const open = (): void => setIsOpened(true);
  const last = lastNumbered(studio);
  if (last && !first && !isOpened) {
    return (
      <Row wrap apart gap="xs">
        <Caption>{`Follows ${last.pending ? "the last number" : shownNumber(last)}`}</Caption>
        <LinkButton label="New series" onPress={open} />
      </Row>
    );
  }
  return (
    <Stack gap="xs">
      <TextField
        control={control}
        name={name}
        label="First number"
        placeholder={last ? `Such as ${year}-001` : FIRST_NUMBER}
        autoCapitalize="characters"
        autoCorrect={false}
        autoFocus={isOpened}
        onChangeText={open}
      />
      {first && !firstNumberProblem(studio, first) ? (
        <Caption>{`Then ${numberAfter(first)}, and so on`}</Caption>
      ) : null}
    </Stack>
  );
}
