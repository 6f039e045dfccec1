import { type ReactElement, useLayoutEffect, useRef } from "react";
import { View, type ViewProps } from "react-native";

/** A browser reports a layout late, and FlashList throws if a search has removed the row by then. */
export function ListCell({ onLayout, ...rest }: ViewProps): ReactElement {
  const report = useRef(onLayout);
  useLayoutEffect(() => {
    report.current = onLayout;
    return () => (report.current = undefined);
  }, [onLayout]);
  return <View {...rest} onLayout={(event) => report.current?.(event)} />;
}
