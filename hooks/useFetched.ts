import { useEffect, useState } from "react";

export interface LaterScript<Exports> {
  fetched(): Exports | undefined;
  fetch(): Promise<Exports>;
}

/** Undefined only until the script has come. A failure to fetch it goes to the crash guard. */
export function useFetched<Exports>(script: LaterScript<Exports>): Exports | undefined {
  const [fetched, setFetched] = useState(script.fetched);
  const [failure, setFailure] = useState<unknown>();
  useEffect(() => {
    if (!fetched) script.fetch().then(setFetched, setFailure);
  }, [fetched, script]);
  if (failure) throw failure;
  return fetched;
}
