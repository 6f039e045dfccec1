import type { ReactElement } from "react";
import type { TextProps } from "react-native";

import { usePalette } from "@/hooks/usePalette";

import { Caption } from "../Txt";

/** A line under a field that, unlike a problem, doesn't stop Save. */
export function FieldWarning(text: TextProps): ReactElement {
  const { ink } = usePalette().tones.caution;
  return <Caption role="status" aria-live="polite" style={{ color: ink }} {...text} />;
}
