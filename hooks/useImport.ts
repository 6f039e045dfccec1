import { useEffect, useRef, useState } from "react";

import { Refusal } from "@/domain/edits";
import { planRestore, type RestorePlan } from "@/domain/importing/restore";
import { openSource, type Source } from "@/domain/importing/source";
import type { Undo } from "@/domain/undo";
import { ACTIVITIES } from "@/services/errors/explainError";
import { chooseFile } from "@/services/files/chooseFile";
import { logAndExplain } from "@/store/errors";
import { offerUndo } from "@/store/perform";
import { currentStudio, planner } from "@/store/planner";
import { showToast } from "@/store/toasts";
import type { OnProgress } from "@/store/writing";

export type ListSource = Exclude<Source, { format: "backup" }>;

export interface Imported {
  what: string;
  undo?: Undo;
}

type Stage =
  | { is: "choosing" | "reading" }
  | { is: "previewing"; name: string; source: ListSource }
  | { is: "previewingBackup"; name: string; plan: RestorePlan }
  | ({ is: "done" } & Imported);

export interface Import {
  stage: Stage;
  problem: string | undefined;
  /** From 0 to 1 while the records are being stored. */
  progress: number | undefined;
  choose(): Promise<void>;
  store(work: (onProgress: OnProgress) => Promise<Imported>): Promise<void>;
  startAgain(): void;
}

export function useImport(): Import {
  const [stage, setStage] = useState<Stage>({ is: "choosing" });
  const [problem, setProblem] = useState<string>();
  const [progress, setProgress] = useState<number>();
  const startAgain = (): void => setStage({ is: "choosing" });
  // Storing goes on after the page is closed, and then its outcome needs a toast.
  const isOpen = useRef(false);
  useEffect(() => {
    isOpen.current = true;
    return () => {
      isOpen.current = false;
    };
  }, []);

  function showDone({ what, undo }: Imported): void {
    if (isOpen.current) setStage({ is: "done", what, undo });
    else if (undo) offerUndo(`Imported ${what}`, undo);
    else showToast(`Imported ${what}`);
  }

  function showFailure(error: unknown): void {
    const sentence = logAndExplain("import", error);
    if (isOpen.current) setProblem(sentence);
    else showToast(error instanceof Refusal ? `${ACTIVITIES.import}. ${sentence}` : sentence);
  }

  async function chooseAndRead(): Promise<void> {
    const file = await chooseFile();
    if (!file) return;
    setProblem(undefined);
    setStage({ is: "reading" });
    const source = await openSource(file, currentStudio());
    if (source.format !== "backup") setStage({ is: "previewing", name: file.name, source });
    else
      setStage({
        is: "previewingBackup",
        name: file.name,
        plan: await planRestore(
          source.records,
          await planner.everything(),
          planner.earliestStamp()[0],
        ),
      });
  }

  return {
    stage,
    problem,
    progress,
    startAgain,
    choose: () =>
      chooseAndRead().catch((error: unknown) => {
        startAgain();
        setProblem(logAndExplain("readFile", error));
      }),
    async store(work) {
      setProblem(undefined);
      setProgress(0);
      await work(setProgress).then(showDone, showFailure);
      setProgress(undefined);
    },
  };
}
