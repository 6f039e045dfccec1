import {
  createContext,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
  use,
  useId,
  useLayoutEffect,
  useState,
} from "react";
import type { Control, FieldPathByValue, FieldValues } from "react-hook-form";
import { StyleSheet, useWindowDimensions, View, type ViewStyle } from "react-native";

import { type Palette, radius, size, space } from "@/constants/theme";

import { Caption, Txt } from "../Txt";
import { FieldProblem } from "./FieldProblem";

export interface FieldProps<Form extends FieldValues, Value = string> {
  control: Control<Form>;
  name: FieldPathByValue<Form, Value>;
  label: string;
  /** In a `FieldRow`: the width under which the field moves to a line of its own. */
  width?: number;
}

export const NARROWEST_FIELD = 104;

type ProblemsByField = Record<string, string | undefined>;

/** How a field hands its problem to the row that it stands in. */
const RowProblems = createContext<Dispatch<SetStateAction<ProblemsByField>> | undefined>(undefined);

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
  const [id, tellRow] = [useId(), use(RowProblems)];
  const inRow = tellRow !== undefined;
  const { fontScale } = useWindowDimensions();
  useLayoutEffect(() => {
    if (!problem) return undefined;
    tellRow?.((others) => ({ ...others, [id]: problem }));
    return () => tellRow?.((others) => ({ ...others, [id]: undefined }));
  }, [id, problem, tellRow]);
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
      {/* A sheet that the field opens is not in the row. */}
      <RowProblems value={undefined}>{children}</RowProblems>
      {!inRow && <FieldProblem message={problem} />}
    </View>
  );
}

interface FieldRowProps {
  /** A quiet line under the fields, such as who gets to see them. */
  hint?: string;
  children: ReactNode;
}

/** Narrow fields side by side. Their problems stand under the row, where a sentence has room. */
export function FieldRow({ hint, children }: FieldRowProps): ReactElement {
  const [problems, setProblems] = useState<ProblemsByField>({});
  return (
    <View style={styles.field}>
      <View style={styles.row}>
        <RowProblems value={setProblems}>{children}</RowProblems>
      </View>
      {[...new Set(Object.values(problems))].map((message) => (
        <FieldProblem key={message ?? ""} message={message} />
      ))}
      {hint ? <Caption>{hint}</Caption> : null}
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
