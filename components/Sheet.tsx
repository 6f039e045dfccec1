import {
  NavigationContext,
  NavigationRouteContext,
  PreventRemoveContext,
  useIsFocused,
} from "@react-navigation/native";
import { type ReactElement, use } from "react";

import { usePlanner } from "@/hooks/usePlanner";

import { SheetPanel } from "./laterParts";
import { Overlay } from "./Overlay";
import type { SheetProps } from "./SheetPanel";
import { Spinner } from "./Spinner";

export type { SheetScroller } from "./SheetPanel";

/** Open for as long as it is mounted and its screen is in front. */
export function Sheet(props: SheetProps): ReactElement | null {
  const [navigation, route] = [use(NavigationContext), use(NavigationRouteContext)];
  const preventRemove = use(PreventRemoveContext);
  // A date picker or a warning looks at more records than a launch's cache has.
  const loaded = usePlanner(({ phase }) => phase === "open");
  if (!useIsFocused()) return null;
  // On phones the overlay is drawn outside the screen, so what it knew of navigation is handed on.
  return (
    <Overlay label={props.title} onDismiss={props.onClose}>
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>
          <PreventRemoveContext value={preventRemove}>
            <SheetPanel {...props} {...(!loaded && { children: <Spinner />, pinned: null })} />
          </PreventRemoveContext>
        </NavigationRouteContext>
      </NavigationContext>
    </Overlay>
  );
}
