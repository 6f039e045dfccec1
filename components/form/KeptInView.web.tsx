import type { ReactElement, ReactNode } from "react";

import { space } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";

const STICKY = {
  position: "sticky",
  top: 0,
  bottom: 0,
  zIndex: 1,
  display: "flex",
  marginBlock: -space.snug,
  paddingBlock: space.xs,
  pointerEvents: "none",
} as const;

/** A browser tells a view of a new size but not of a new position, and has its own way to do this. */
export function KeptInView({ children }: { children: ReactNode }): ReactElement | null {
  const { page } = usePalette();
  return children ? <div style={{ ...STICKY, background: page }}>{children}</div> : null;
}
