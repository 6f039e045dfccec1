import { useState } from "react";

/** A value as it was when the screen opened. An editor must not shift under the user's hands. */
export function useInitialValue<Value>(read: () => Value): Value {
  const [value] = useState(read);
  return value;
}
