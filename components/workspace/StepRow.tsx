import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";

import { space, TIGHT_SCALE } from "@/constants/theme";
import { firstStart } from "@/domain/shoots/shootList";
import { putOffSteps, tickSteps } from "@/domain/steps/stepEdits";
import { isOverdue } from "@/domain/steps/steps";
import { dueDayInWords, whoseSteps } from "@/domain/steps/stepsInWords";
import type { Now } from "@/domain/time";
import type { StepGroup } from "@/domain/workspace/todos";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useFormats } from "@/hooks/useFormats";
import { useStudio } from "@/hooks/usePlanner";
import { perform } from "@/store/perform";
import { capitalised, counted, dotted, spoken } from "@/utils/text";

import { StepMessageButton } from "../checklists/StepMessageButton";
import { PutOffButton } from "../followUp/PutOffButton";
import { Icon } from "../Icon";
import { Row } from "../Stack";
import { Caption, Txt } from "../Txt";
import { TodoLine } from "./TodoLine";

interface StepRowProps {
  /** One step, or the same one of several shoots. */
  steps: StepGroup["steps"];
  now: Now;
  oneLine?: boolean;
  /** Under its group's title, where the client is what tells it from the others. */
  inGroup?: boolean;
  /** A button in place of Put off. */
  control?: ReactNode;
  onOpenGroup?(): void;
  onWrite(steps: StepGroup["steps"]): void;
}

export function StepRow({
  steps,
  now,
  oneLine,
  inGroup,
  control,
  onOpenGroup,
  onWrite,
}: StepRowProps): ReactElement {
  const navigation = useAppNavigation();
  const formats = useFormats();
  const [first] = steps;
  const {
    shoot,
    item: { text },
  } = first;
  const isGroup = steps.length > 1;
  const whose = whoseSteps(useStudio(), steps);
  const name = spoken(text, whose);
  const overdue = isOverdue(first, now);
  const when = dotted(capitalised(dueDayInWords(first, now, formats)), overdue && "Overdue");

  return (
    <TodoLine
      tickLabel={name}
      ticked={false}
      onTick={() =>
        perform(tickSteps(steps), `${isGroup ? counted(steps.length, "step") : "Step"} done`)
      }
      label={spoken(name, when)}
      onOpen={() => (isGroup ? onOpenGroup?.() : navigation.navigate("Shoot", { id: shoot.id }))}
      low={oneLine}
      controls={
        <Row style={[styles.controls, !control && styles.toEdge]}>
          <StepMessageButton item={first.item} name={name} onPress={() => onWrite(steps)} />
          {control || (
            <PutOffButton
              subject={name}
              onChoose={(until, confirmation) => perform(putOffSteps(steps, until), confirmation)}
            />
          )}
        </Row>
      }
    >
      <Txt numberOfLines={oneLine ? 1 : 2}>{inGroup ? whose : text}</Txt>
      <Row gap="xs">
        {overdue && (
          <Caption color="error" maxFontSizeMultiplier={TIGHT_SCALE}>
            Overdue ·
          </Caption>
        )}
        <Caption
          numberOfLines={1}
          color={isGroup ? "link" : "quiet"}
          maxFontSizeMultiplier={TIGHT_SCALE}
          style={styles.whose}
        >
          {inGroup ? spoken(formats.shortDay(shoot.date), formats.time(firstStart(shoot))) : whose}
        </Caption>
        {isGroup && <Icon name="chevron-forward" size={14} color="link" />}
      </Row>
    </TodoLine>
  );
}

const styles = StyleSheet.create({
  controls: { gap: 0 },
  toEdge: { marginRight: -space.sm },
  whose: { flexShrink: 1 },
});
