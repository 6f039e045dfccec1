import { createContext, type ReactElement, type ReactNode, use } from "react";
import {
  type Control,
  type FieldError,
  type FieldPath,
  type FieldPathByValue,
  type FieldValues,
  get,
  useFormState,
} from "react-hook-form";
import { StyleSheet, useWindowDimensions, View, type ViewStyle } from "react-native";

import { type Palette, radius, size, space } from "@/constants/theme";

import { Txt } from "../Txt";
import { FieldProblem } from "./FieldProblem";

export interface FieldProps<Form extends FieldValues, Value = string> {
  control: Control<Form>;
  name: FieldPathByValue<Form, Value>;
  label: string;
  /** In a `FieldRow`: the width under which the field moves to a line of its own. */
  width?: number;
}

export const NARROWEST_FIELD = 104;

const InRow = createContext(false);

interface LabelledProps {
  label: string;
  problem?: string;
  width?: number;
  children: ReactNode;
}

export function Labelled({
  label,
  problem,
  width = NARROWEST_FIELD,
  children,
}: LabelledProps): ReactElement {
  const inRow = use(InRow);
  const { fontScale } = useWindowDimensions();
  return (
    <View
      style={[
        styles.field,
        inRow && { flexBasis: width * fontScale, flexGrow: width, flexShrink: 1 },
      ]}
    >
      <Txt aria-hidden variant="inputLabel" color="quiet">
        {label}
      </Txt>
      {children}
      {!inRow && <FieldProblem message={problem} />}
    </View>
  );
}

interface FieldRowProps<Form extends FieldValues> {
  control: Control<Form>;
  names: FieldPath<Form>[];
  children: ReactNode;
}

/** Narrow fields side by side. Their problems stand under the row, where a sentence has room. */
export function FieldRow<Form extends FieldValues>({
  control,
  names,
  children,
}: FieldRowProps<Form>): ReactElement {
  "use no memo"; // The form changes its errors in place.
  const { errors } = useFormState({ control });
  const messages = new Set(
    names.map((name) => (get(errors, name) as FieldError | undefined)?.message),
  );
  return (
    <View style={styles.field}>
      <View style={styles.row}>
        <InRow value>{children}</InRow>
      </View>
      {[...messages].map((message) => (
        <FieldProblem key={message ?? ""} message={message} />
      ))}
    </View>
  );
}

/** The box of an input or a picker. */
export function boxStyle(
  palette: Palette,
  state: { invalid?: boolean; focused?: boolean },
): ViewStyle[] {
  const calmEdge = state.focused ? palette.link : palette.outline;
  return [
    styles.box,
    { backgroundColor: palette.card, borderColor: state.invalid ? palette.error : calmEdge },
  ];
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "flex-end",
    columnGap: space.sm,
    rowGap: space.md,
  },
  box: {
    flexDirection: "row",
    alignItems: "center",
    gap: 2,
    minHeight: size.input,
    paddingHorizontal: space.snug,
    borderRadius: radius.input,
    borderWidth: 1,
  },
});
