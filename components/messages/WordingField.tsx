import { type ReactElement, useRef, useState } from "react";
import { type UseFormReturn, useWatch } from "react-hook-form";

import { exampleDetails } from "@/domain/messages/details";
import type { MessageForm } from "@/domain/messages/messageForm";
import {
  type Detail,
  DETAILS,
  fillIn,
  type Selection,
  usesDetail,
  withPlaceholder,
} from "@/domain/messages/placeholders";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { AS_EDIT } from "@/hooks/useEditor";
import { useSurroundings } from "@/hooks/useSurroundings";
import { capitalised, listed } from "@/utils/text";

import { ChipGroup, ChoiceChip } from "../ChoiceChip";
import { FlatCard } from "../FlatCard";
import type { InputHandle } from "../form/PlainInput";
import { TextField } from "../form/TextField";
import { LinkButton } from "../LinkButton";
import { Section } from "../Section";
import { Row } from "../Stack";
import { Caption, Txt } from "../Txt";

/** A message's text, the details that can be put in at the caret, and how it then reads. */
export function WordingField({ form }: { form: UseFormReturn<MessageForm> }): ReactElement {
  const navigation = useAppNavigation();
  const details = exampleDetails(useSurroundings());
  const body = useWatch({ control: form.control, name: "body" });
  const input = useRef<InputHandle>(null);
  const selection = useRef<Selection>(undefined);
  // Set only just after a detail is put in. A selection that is always controlled fights the keyboard.
  const [caret, setCaret] = useState<Selection>();
  const unset = DETAILS.filter((detail) => !details[detail] && usesDetail(body, detail));

  function insert(detail: Detail): void {
    const next = withPlaceholder(
      body,
      selection.current ?? { start: body.length, end: body.length },
      detail,
    );
    input.current?.focus();
    selection.current = { start: next.caret, end: next.caret };
    form.setValue("body", next.body, AS_EDIT);
    setCaret(selection.current);
  }

  return (
    <>
      <TextField
        ref={input}
        control={form.control}
        name="body"
        label="Text"
        multiline
        selection={caret}
        onChangeText={() => setCaret(undefined)}
        onSelectionChange={({ nativeEvent }) => {
          selection.current = nativeEvent.selection;
          setCaret(undefined);
        }}
      />
      <ChipGroup label="Details">
        {DETAILS.map((detail) => (
          <ChoiceChip
            key={detail}
            adds
            label={capitalised(detail)}
            onPress={() => insert(detail)}
          />
        ))}
      </ChipGroup>
      <Section title="Preview">
        <FlatCard>
          <Txt>{fillIn(body, details)}</Txt>
        </FlatCard>
        <Caption>If a shoot lacks a detail, that sentence is left out.</Caption>
        {unset.length > 0 && (
          <Row>
            <LinkButton
              icon="add-circle"
              label={`Add ${listed(unset)}`}
              onPress={() => navigation.navigate("StudioDetails")}
            />
          </Row>
        )}
      </Section>
    </>
  );
}
