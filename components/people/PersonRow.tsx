import type { ReactElement } from "react";

import { dialLink } from "@/domain/clients/contactLinks";
import { opener } from "@/store/handOver";
import { onLines } from "@/utils/text";

import { IconRow } from "../IconRow";
import { RoundButton } from "../RoundButton";
import { Row } from "../Stack";

interface PersonRowProps {
  person: { name: string; phone?: string };
  about?: string;
  onPress(): void;
}

export function PersonRow({
  person: { name, phone },
  about,
  onPress,
}: PersonRowProps): ReactElement {
  const [call, text] = [opener(dialLink("tel", phone)), opener(dialLink("sms", phone))];
  return (
    <IconRow
      icon="person"
      title={name}
      detail={onLines(about, phone)}
      onPress={onPress}
      control={
        call &&
        text && (
          <Row style={{ gap: 0 }}>
            <RoundButton label={`Call ${name}`} icon="call" color="link" onPress={call} />
            <RoundButton label={`Text ${name}`} icon="chatbubble" color="link" onPress={text} />
          </Row>
        )
      }
    />
  );
}
