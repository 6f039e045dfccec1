import { CommonActions, type Route, usePreventRemoveContext } from "@react-navigation/native";
import { useEffect } from "react";

import { useAppNavigation } from "@/hooks/useAppNavigation";
import { planner } from "@/store/planner";

/**
 * Takes a covered page off the stack when its record is deleted, so that Back never lands on it.
 * The page on top goes only if Undo unmade its record. A page that holds unsaved text stays.
 */
export function CloseWhenDeleted({ route: { key, params } }: { route: Route<string> }): null {
  const navigation = useAppNavigation();
  const { id }: { id?: string } = params ?? {};
  const holdsEdits = usePreventRemoveContext().preventedRoutes[key]?.preventRemove;
  useEffect(() => {
    if (!id || holdsEdits) return undefined;
    return planner.state.subscribe(({ studio }, before) => {
      const justDeleted = !before.studio.trash.get(id) && studio.trash.get(id);
      if (!justDeleted || (navigation.isFocused() && !justDeleted.undone)) return;
      navigation.dispatch((stack) => {
        const routes = stack.routes.filter((route) => route.key !== key);
        return CommonActions.reset({ ...stack, routes, index: routes.length - 1 });
      });
    });
  }, [navigation, key, id, holdsEdits]);
  return null;
}
