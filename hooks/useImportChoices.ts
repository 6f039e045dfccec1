import { useCallback, useState } from "react";

import {
  firstChoices,
  type ImportChoices,
  type ImportPreview,
  previewImport,
} from "@/domain/importing/importFile";
import type { Part } from "@/domain/importing/source";

import { useAsyncValue } from "./useAsyncValue";
import { useSurroundings } from "./useSurroundings";

interface Choosing {
  choices: ImportChoices;
  setChoices(choices: ImportChoices): void;
  preview: ImportPreview | undefined;
  /** False while the last choice is still being worked in. */
  upToDate: boolean;
}

/** What the user decides about a file, and its preview, which follows a moment later. */
export function useImportChoices(parts: Part[], storing: boolean): Choosing {
  const { studio, formats, today } = useSurroundings();
  const [choices, setChoices] = useState(() => firstChoices(parts));
  const { value: preview, upToDate } = useAsyncValue(
    useCallback(
      () => previewImport(choices, { studio, formats, today }),
      [choices, studio, formats, today],
    ),
    storing,
  );
  return { choices, setChoices, preview, upToDate };
}
