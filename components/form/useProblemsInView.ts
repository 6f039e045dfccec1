import { type RefObject, useEffect, useRef, useState } from "react";

import type { EditorStatus } from "@/hooks/useEditor";
import { useInitialValue } from "@/hooks/useInitialValue";

import type { ProblemView } from "./FieldProblem";

/** Enough to show the label and the box above a problem. */
const FIELD_HEIGHT = 160;

interface Scroller {
  readonly current: { scrollTo(place: { y: number }): void } | null;
}

interface ProblemsInView {
  /** For the view around the fields. */
  content: RefObject<ProblemView | null>;
  /** For `ShownProblems`. */
  problems: Set<ProblemView>;
  /** Why nothing was saved, where no field says it. */
  failure: string | undefined;
}

function topWithin(view: ProblemView, content: ProblemView): Promise<number> {
  return new Promise((resolve) => view.measureLayout(content, (_left, top) => resolve(top)));
}

/** When a save is turned down, scrolls to the first problem, or gives the one whose field is hidden. */
export function useProblemsInView(
  { rejection, failure }: EditorStatus,
  scroller: Scroller,
): ProblemsInView {
  const content = useRef<ProblemView>(null);
  const problems = useInitialValue(() => new Set<ProblemView>());
  const [hidden, setHidden] = useState<EditorStatus["rejection"]>();

  useEffect(() => {
    if (!rejection) return undefined;
    // A frame later, when the problems have been laid out.
    const frame = requestAnimationFrame(async () => {
      const fields = content.current;
      if (!fields || problems.size === 0) return setHidden(rejection);
      const tops = await Promise.all([...problems].map((view) => topWithin(view, fields)));
      scroller.current?.scrollTo({ y: Math.max(Math.min(...tops) - FIELD_HEIGHT, 0) });
    });
    return () => cancelAnimationFrame(frame);
  }, [rejection, problems, scroller]);

  return {
    content,
    problems,
    failure: failure ?? (hidden === rejection ? hidden?.reason : undefined),
  };
}
