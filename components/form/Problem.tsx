import { type ComponentRef, createContext, type ReactElement, use } from "react";
import { View } from "react-native";

import { Caption } from "../Txt";

export type ProblemView = ComponentRef<typeof View>;

/** The problems on show in a form, so that its page can scroll to the first. */
export const ShownProblems = createContext<Set<ProblemView> | undefined>(undefined);

export function Problem({ message }: { message: string | undefined }): ReactElement | null {
  const shown = use(ShownProblems);
  if (!message) return null;

  function enlist(view: ProblemView): () => void {
    shown?.add(view);
    return () => void shown?.delete(view);
  }

  return (
    <View ref={enlist} collapsable={false} role="alert" aria-live="polite">
      <Caption color="error">{message}</Caption>
    </View>
  );
}
