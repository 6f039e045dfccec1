import type { ReactElement } from "react";
import type { FieldValues } from "react-hook-form";
import { StyleSheet } from "react-native";

import type { FieldProps } from "./Labelled";
import { TextField } from "./TextField";

export function AddressField<Form extends FieldValues>(props: FieldProps<Form>): ReactElement {
  return (
    <TextField
      {...props}
      multiline
      autoCapitalize="words"
      autoCorrect={false}
      style={styles.threeLines}
    />
  );
}

const styles = StyleSheet.create({ threeLines: { minHeight: 90 } });
