import { usePreventRemove } from "@react-navigation/native";

import { confirmDiscard } from "@/store/questions";

import { useAppNavigation } from "./useAppNavigation";
import type { EditorStatus } from "./useEditor";

/** Asks before any way of leaving the screen drops what was typed. */
export function useDiscardGuard(
  editor: Pick<EditorStatus, "dirty" | "isSettled">,
  onDiscard?: () => void,
): void {
  const navigation = useAppNavigation();
  usePreventRemove(editor.dirty, async ({ data }) => {
    if (!editor.isSettled()) {
      if (!(await confirmDiscard())) return;
      onDiscard?.();
    }
    navigation.dispatch(data.action);
  });
}
