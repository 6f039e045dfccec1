import {
  type ComponentRef,
  createContext,
  type ReactElement,
  type ReactNode,
  startTransition,
  use,
  useLayoutEffect,
  useRef,
  useState,
} from "react";
import { Dimensions, View } from "react-native";

/** How far its children are still to slide up, as a sheet's are when they are first measured. */
export const StillToRise = createContext(0);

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
  const rise = use(StillToRise);
  const [drawn, setDrawn] = useState(parts > atFirst ? atFirst : Infinity);
  useLayoutEffect(() => {
    if (drawn === Infinity) return;
    const top = edge.current?.getBoundingClientRect().top ?? 0;
    if (top - rise >= Dimensions.get("window").height) startTransition(() => setDrawn(Infinity));
    else setDrawn(drawn + atOnce < parts ? drawn + atOnce : Infinity);
  }, [drawn, parts, atOnce, rise]);
  return { drawn, edge: drawn < parts ? <View ref={edge} collapsable={false} /> : null };
}

/** The end of a long page, which waits for the first screenful unless it is part of it. */
export function BelowTheFold({ children }: { children: ReactNode }): ReactNode {
  return useFirstScreenful(1, 1, 0).edge ?? children;
}
