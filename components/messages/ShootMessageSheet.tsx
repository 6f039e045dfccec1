import { type ReactElement, useState } from "react";

import { detailsOf, SUBJECT } from "@/domain/messages/details";
import { fittingMessageId } from "@/domain/messages/fitting";
import { messagesFor } from "@/domain/messages/messageList";
import { type Detail, fillIn, rewordingProblem, usesDetail } from "@/domain/messages/placeholders";
import {
  lastSentInWords,
  type Sending,
  sendingInWords,
  sentMessagesOf,
} from "@/domain/messages/sentMessages";
import type { Shoot } from "@/domain/records";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useNow } from "@/hooks/useClock";
import { useDiscardGuard } from "@/hooks/useDiscardGuard";
import { useInitialValue } from "@/hooks/useInitialValue";
import { useSurroundings } from "@/hooks/useSurroundings";
import { rememberSending } from "@/store/messageActions";
import { confirmDiscard } from "@/store/questions";
import { showToast } from "@/store/toasts";
import { mapValues } from "@/utils/collections";
import { dotted } from "@/utils/text";

import { Callout } from "../Callout";
import { ChipGroup, ChoiceChip } from "../ChoiceChip";
import { DeliverySheet } from "../followUp/DeliverySheet";
import { FieldWarning } from "../form/FieldWarning";
import { LinkButton } from "../LinkButton";
import { Sheet } from "../Sheet";
import { Row } from "../Stack";
import { GreetingSheet } from "./GreetingSheet";
import { HistorySheet } from "./HistorySheet";
import { MessageBox } from "./MessageBox";
import { SendButtons } from "./SendButtons";

const BLANK = "";

interface ShootMessageSheetProps {
  shoot: Shoot;
  /** Without one, or with one that is gone, it opens on the message that fits now. */
  messageId?: string;
  /** The steps from whose row it was opened. */
  itemIds?: string[];
  /** Set while several shoots are gone through in turn. `onNext` gets the message that the user picked. */
  turn?: { position: string; onNext(pickedId: string | undefined): void };
  onClose(): void;
}

export function ShootMessageSheet({
  shoot,
  messageId,
  itemIds,
  turn,
  onClose,
}: ShootMessageSheetProps): ReactElement {
  const navigation = useAppNavigation();
  const around = useSurroundings();
  const now = useNow();
  const { studio, formats } = around;
  const messages = messagesFor(studio, shoot);
  const firstId = useInitialValue(
    () => messages.find(({ id }) => id === messageId)?.id ?? fittingMessageId(studio, shoot, now),
  );
  const [pickedId, setPickedId] = useState<string>();
  const chosenId = pickedId ?? firstId;
  // By message, so that a look at another one loses nothing.
  const [rewordings, setRewordings] = useState<Record<string, string>>({});
  const [textThatLeft, setTextThatLeft] = useState<string>();
  const [above, setAbove] = useState<"greeting" | "history" | "delivery">();

  const client = studio.client.get(shoot.clientId);
  const history = sentMessagesOf(studio, shoot.id);
  const details = detailsOf(studio, shoot, now, formats);
  const message = messages.find(({ id }) => id === chosenId);
  const filled = fillIn(message?.body ?? "", details);
  const text = rewordings[chosenId] ?? filled;
  const problem = rewordingProblem(text, filled);
  const owes = details["what is due"] !== undefined;
  const lacks = (detail: Detail): boolean =>
    usesDetail(message?.body ?? "", detail) && !details[detail] && text === filled;
  const dirty = text !== filled && text !== textThatLeft;
  useDiscardGuard({ dirty, isSettled: () => false });

  const moveOn = (): void => (turn ? turn.onNext(pickedId) : onClose());
  async function askAnd(leave: () => void): Promise<void> {
    if (!dirty || (await confirmDiscard())) leave();
  }

  async function onGone(sending: Sending): Promise<void> {
    if (message && text.trim()) await rememberSending(shoot, message, sending, itemIds);
    else showToast(sendingInWords(sending));
    // Words that were typed here stay for another try, unless they are known to have gone.
    if (sending.confirmed || text === filled) moveOn();
    else setTextThatLeft(text);
  }

  function greetAnew(before: string, after: string): void {
    setRewordings((all) => mapValues(all, (each) => each.replace(before, () => after)));
  }

  return (
    <Sheet
      title={details.name ? `Message ${details.name}` : "Message"}
      subtitle={dotted(turn?.position, lastSentInWords(shoot, around))}
      accessory={
        turn && (
          <LinkButton tight label={textThatLeft ? "Next" : "Skip"} onPress={() => askAnd(moveOn)} />
        )
      }
      onClose={() => askAnd(onClose)}
      pinned={
        <>
          {problem ? <Callout tone="bad">{problem}</Callout> : null}
          <SendButtons
            outgoing={{
              phone: client?.phone,
              email: client?.email,
              subject: fillIn(SUBJECT, details),
              body: text,
            }}
            disabled={Boolean(problem)}
            onGone={onGone}
          />
        </>
      }
    >
      <ChipGroup label="Messages">
        {messages.map(({ id, title }) => (
          <ChoiceChip
            key={id}
            label={title}
            chosen={id === chosenId}
            onPress={() => setPickedId(id)}
          />
        ))}
        <ChoiceChip label="Blank" chosen={!message} onPress={() => setPickedId(BLANK)} />
      </ChipGroup>
      {lacks("gallery link") && <FieldWarning>This shoot has no gallery link yet.</FieldWarning>}
      <MessageBox
        text={text}
        invalid={Boolean(problem)}
        onChange={(typed) => setRewordings({ ...rewordings, [chosenId]: typed })}
      />
      <Row wrap apart>
        {client && <LinkButton label="Change greeting" onPress={() => setAbove("greeting")} />}
        {shoot.status === "completed" && lacks("gallery link") && (
          <LinkButton label="Add gallery link" onPress={() => setAbove("delivery")} />
        )}
        {owes && lacks("how to pay") && (
          <LinkButton label="Add how to pay" onPress={() => navigation.navigate("StudioDetails")} />
        )}
        {history.length > 0 && <LinkButton label="History" onPress={() => setAbove("history")} />}
      </Row>
      {above === "greeting" && client && (
        <GreetingSheet client={client} onChanged={greetAnew} onClose={() => setAbove(undefined)} />
      )}
      {above === "delivery" && <DeliverySheet shoot={shoot} onClose={() => setAbove(undefined)} />}
      {above === "history" && (
        <HistorySheet history={history} onClose={() => setAbove(undefined)} />
      )}
    </Sheet>
  );
}
