import { type ComponentProps, createContext, type ReactElement, use, useState } from "react";
import { StyleSheet, View } from "react-native";

import { type LaterScript, useFetched } from "@/hooks/useFetched";

import type * as Parts from "./laterParts";
import { Scrim } from "./Scrim";
import { Spinner } from "./Spinner";

export const PartsScript = createContext<LaterScript<typeof Parts>>({
  fetched: () => undefined,
  fetch: () => Promise.reject(new Error("A later part is drawn outside GestureRoot.")),
});

export function SheetPanel(props: ComponentProps<typeof Parts.SheetPanel>): ReactElement {
  const parts = useFetched(use(PartsScript));
  if (parts) return <parts.SheetPanel {...props} />;
  return (
    <>
      <Spinner style={StyleSheet.absoluteFill} />
      <Scrim onTap={props.onClose} />
    </>
  );
}

export function MonthCard(props: ComponentProps<typeof Parts.MonthCard>): ReactElement {
  const parts = useFetched(use(PartsScript));
  return parts ? <parts.MonthCard {...props} /> : <Spinner />;
}

/** Nothing waits for a fade. */
export function FadingLayer(props: ComponentProps<typeof Parts.FadingLayer>): ReactElement {
  const [parts] = useState(use(PartsScript).fetched);
  return parts ? (
    <parts.FadingLayer {...props} />
  ) : (
    <View style={StyleSheet.absoluteFill} {...props} />
  );
}
