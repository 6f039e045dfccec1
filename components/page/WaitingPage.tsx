import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Spinner } from "../Spinner";
import { PageFrame } from "./PageFrame";

export function WaitingPage(): ReactElement {
  return (
    <PageFrame>
      <Spinner style={StyleSheet.absoluteFill} />
    </PageFrame>
  );
}
