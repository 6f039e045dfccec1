import {
  type ComponentRef,
  type ReactElement,
  type ReactNode,
  startTransition,
  useLayoutEffect,
  useRef,
  useState,
} from "react";
import { Dimensions, View } from "react-native";

interface Screenful {
  /** How many parts to draw for now. */
  drawn: number;
  /** Goes after them. There is none once all are drawn. */
  edge: ReactElement | null;
}

/**
 * Parts are added until the screen is full, all before the first frame, so nothing in sight ever
 * jumps. The rest follow without holding that frame up.
 */
export function useFirstScreenful(parts: number, atOnce: number, atFirst = atOnce): Screenful {
  const edge = useRef<ComponentRef<typeof View>>(null);
  const [drawn, setDrawn] = useState(parts > atFirst ? atFirst : Infinity);
  useLayoutEffect(() => {
    if (drawn === Infinity) return;
    const top = edge.current?.getBoundingClientRect().top ?? 0;
    if (top >= Dimensions.get("window").height) startTransition(() => setDrawn(Infinity));
    else setDrawn(drawn + atOnce < parts ? drawn + atOnce : Infinity);
  }, [drawn, parts, atOnce]);
  return { drawn, edge: drawn < parts ? <View ref={edge} collapsable={false} /> : null };
}

/** The end of a long page, which waits for the first screenful unless it is part of it. */
export function BelowTheFold({ children }: { children: ReactNode }): ReactNode {
  return useFirstScreenful(1, 1, 0).edge ?? children;
}
