import type { ReactElement } from "react";

import { RowCard } from "@/components/FlatCard";
import { IconRow } from "@/components/IconRow";
import { ScrollPage } from "@/components/page/ScrollPage";
import { TopBar } from "@/components/page/TopBar";
import { AddButton } from "@/components/RoundButton";
import { RowSection } from "@/components/Section";
import { NOTICES } from "@/domain/messages/builtInMessages";
import { exampleDetails } from "@/domain/messages/details";
import { gistOf, listMessages } from "@/domain/messages/messageList";
import type { Message } from "@/domain/records";
import { useSurroundings } from "@/hooks/useSurroundings";
import type { RouteProps } from "@/navigation/routes";

export function MessagesScreen({ navigation }: RouteProps<"Messages">): ReactElement {
  const around = useSurroundings();
  const details = exampleDetails(around);
  const notices = NOTICES.flatMap(({ id }) => around.studio.message.get(id) ?? []);
  const row = (message: Message): ReactElement => (
    <IconRow
      key={message.id}
      icon="chatbubble"
      title={message.title}
      detail={gistOf(message, details)}
      onPress={() => navigation.navigate("EditMessage", { id: message.id })}
    />
  );
  return (
    <ScrollPage
      header={
        <TopBar title="Messages">
          <AddButton label="New message" onPress={() => navigation.navigate("NewMessage")} />
        </TopBar>
      }
    >
      <RowCard>{listMessages(around.studio).map(row)}</RowCard>
      <RowSection title="For a shoot that is called off">{notices.map(row)}</RowSection>
    </ScrollPage>
  );
}
