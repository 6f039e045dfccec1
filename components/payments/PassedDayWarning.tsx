import type { ReactElement } from "react";

import type { Day } from "@/domain/time";
import { useToday } from "@/hooks/useClock";
import { useInitialValue } from "@/hooks/useInitialValue";

import { FieldWarning } from "../form/FieldWarning";

/** Shows when a due date is changed to a day that has passed. */
export function PassedDayWarning({ day }: { day: Day }): ReactElement | null {
  const [today, opened] = [useToday(), useInitialValue(() => day)];
  if (day >= today || day === opened) return null;
  return <FieldWarning>That day has passed, so this is late until it is paid.</FieldWarning>;
}
