import { useEffect, useState } from "react";

interface AsyncValue<Value> {
  value: Value | undefined;
  /** False while the value is still that of earlier work. */
  upToDate: boolean;
}

/** Like `useMemo`, for work that runs in slices. It starts anew whenever the function changes. */
export function useAsyncValue<Value>(
  work: () => Promise<Value>,
  paused: boolean,
): AsyncValue<Value> {
  const [last, setLast] = useState<{ work: typeof work; value: Value }>();
  const [failure, setFailure] = useState<Error>();
  useEffect(() => {
    let wanted = !paused;
    if (wanted) work().then((value) => wanted && setLast({ work, value }), setFailure);
    return () => void (wanted = false);
  }, [work, paused]);
  if (failure) throw failure;
  return { value: last?.value, upToDate: last?.work === work };
}
