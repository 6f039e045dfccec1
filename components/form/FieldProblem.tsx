import { type ComponentRef, createContext, type ReactElement, use, useEffect, useRef } from "react";
import { View } from "react-native";

import { useAnnouncement } from "@/hooks/useAnnouncement";

import { Caption } from "../Txt";

export type ProblemView = ComponentRef<typeof View>;

/** The problems on show in a form, so that its page can scroll to the first. */
export const ShownProblems = createContext<Set<ProblemView> | undefined>(undefined);

export function FieldProblem({ message }: { message: string | undefined }): ReactElement | null {
  useAnnouncement(message);
  const shown = use(ShownProblems);
  const view = useRef<ProblemView>(null);
  useEffect(() => {
    const mounted = view.current;
    if (!mounted) return undefined;
    shown?.add(mounted);
    return () => void shown?.delete(mounted);
  }, [message, shown]);
  if (!message) return null;

  return (
    <View ref={view} collapsable={false} role="alert">
      <Caption color="error">{message}</Caption>
    </View>
  );
}
