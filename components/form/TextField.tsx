import { type ReactElement, type ReactNode, useState } from "react";
import { type FieldValues, useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { size, space } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";

import { boxStyle, type FieldProps, Labelled } from "./Labelled";
import { PlainInput, type PlainInputProps } from "./PlainInput";

export interface TextFieldProps<Form extends FieldValues>
  extends FieldProps<Form>, PlainInputProps {
  before?: ReactNode;
  after?: ReactNode;
  /** A round button at the very edge of the box. */
  button?: ReactNode;
  /** A problem that the form's own rules can't know of. */
  problem?: string;
}

export function TextField<Form extends FieldValues>({
  control,
  name,
  label,
  width,
  before,
  after,
  button,
  problem,
  ...input
}: TextFieldProps<Form>): ReactElement {
  const palette = usePalette();
  const { field, fieldState } = useController({ control, name });
  const invalid = fieldState.invalid || Boolean(problem);
  const [focused, setFocused] = useState(false);
  return (
    <Labelled label={label} width={width} problem={fieldState.error?.message ?? problem}>
      <View style={boxStyle(palette, { invalid, focused })}>
        {before}
        <PlainInput
          {...input}
          label={label}
          aria-invalid={invalid}
          value={field.value}
          onChangeText={(text) => {
            field.onChange(text);
            input.onChangeText?.(text);
          }}
          onFocus={() => setFocused(true)}
          onBlur={(event) => {
            setFocused(false);
            input.onBlur?.(event);
          }}
          style={[input.multiline && styles.long, input.style]}
        />
        {after}
        {button ? <View style={styles.button}>{button}</View> : null}
      </View>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  button: { marginRight: -space.snug },
  long: { minHeight: size.longInput, paddingVertical: space.snug, textAlignVertical: "top" },
});
