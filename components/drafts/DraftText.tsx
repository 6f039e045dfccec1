import type { ReactElement, ReactNode } from "react";

import { orToast } from "@/store/errors";
import { shareMessage } from "@/store/handOver";

import { FlatCard } from "../FlatCard";
import { PillButton } from "../PillButton";
import { Row, Stack } from "../Stack";
import { Txt } from "../Txt";

interface DraftTextProps {
  text: string;
  /** Further buttons. */
  children?: ReactNode;
}

/** Unsaved text that has no form to go back in. The buttons come first, as it may run to pages. */
export function DraftText({ text, children }: DraftTextProps): ReactElement {
  const share = (): Promise<void> => orToast("share", () => shareMessage(text));
  return (
    <Stack gap="sm">
      <Row wrap>
        {text ? <PillButton grow label="Share text" onPress={share} /> : null}
        {children}
      </Row>
      {text ? (
        <FlatCard>
          <Txt selectable>{text}</Txt>
        </FlatCard>
      ) : null}
    </Stack>
  );
}
