import type { ReactElement } from "react";

import type { ChecklistItem } from "@/domain/records";
import { useStudio } from "@/hooks/usePlanner";
import { spoken } from "@/utils/text";

import { RoundButton } from "../RoundButton";

interface StepMessageButtonProps {
  item: ChecklistItem;
  /** What a screen reader calls the step. */
  name: string;
  onPress(): void;
}

/** Nothing for a step that is done, or whose message has been deleted. */
export function StepMessageButton({
  item,
  name,
  onPress,
}: StepMessageButtonProps): ReactElement | null {
  const message = useStudio().message.get(item.messageId);
  if (!message || item.done) return null;
  return (
    <RoundButton label={spoken("Message", name)} icon="chatbubble" color="link" onPress={onPress} />
  );
}
