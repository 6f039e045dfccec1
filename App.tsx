import type { ReactElement } from "react";

import { Txt } from "@/components/Txt";

export function App(): ReactElement {
  return <Txt variant="title">Shutterday</Txt>;
}
