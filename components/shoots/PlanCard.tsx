import { type ReactElement, useState } from "react";

import { checklistsOf, reattach, startChecklist } from "@/domain/checklists/attachments";
import { peopleOf } from "@/domain/people/people";
import { peopleInWords } from "@/domain/people/peopleInWords";
import type { Shoot, ShootChecklist } from "@/domain/records";
import { isRunSheet, listInBrief } from "@/domain/runSheets/rows";
import { stepsOf } from "@/domain/steps/steps";
import { stepInBrief } from "@/domain/steps/stepsInWords";
import { notesOf } from "@/domain/workspace/notes";
import { remindersOf } from "@/domain/workspace/reminders";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useNow } from "@/hooks/useClock";
import { useFormats } from "@/hooks/useFormats";
import { useStudio } from "@/hooks/usePlanner";
import { newId } from "@/services/ids";
import { commit, perform } from "@/store/perform";
import { dotted } from "@/utils/text";

import { ActionsMenu } from "../ActionsMenu";
import { TemplateSheet } from "../checklists/TemplateSheet";
import { TitleSheet } from "../checklists/TitleSheet";
import { IconRow } from "../IconRow";
import { LinkButton } from "../LinkButton";
import { PersonSheet } from "../people/PersonSheet";
import { RowSection } from "../Section";
import { Row, Stack } from "../Stack";
import { NoteRow } from "../workspace/NoteRow";
import { ReminderRow } from "../workspace/ReminderRow";

/** A shoot's checklists and people, and its reminders and notes from the Workspace. */
export function PlanCard({ shoot }: { shoot: Shoot }): ReactElement {
  const { id: shootId } = shoot;
  const navigation = useAppNavigation();
  const studio = useStudio();
  const [sheet, setSheet] = useState<"templates" | "title" | "person">();
  const close = (): void => setSheet(undefined);
  const lists = checklistsOf(studio, shootId);
  const people = peopleOf(studio, shoot);
  const now = useNow();
  const formats = useFormats();

  function inBrief(list: ShootChecklist): string {
    const [next] = stepsOf(studio, list, now);
    return dotted(listInBrief(list), next && stepInBrief(next, now, formats));
  }

  async function start(title: string): Promise<void> {
    const id = newId();
    await commit(startChecklist(id, shootId, title));
    navigation.navigate("ShootChecklist", { id });
  }

  return (
    <Stack>
      <RowSection title="Plan">
        {lists.map((list) => (
          <IconRow
            key={list.id}
            icon={isRunSheet(list) ? "time" : "checkbox"}
            title={list.title}
            detail={inBrief(list)}
            wholeDetail
            onPress={() => navigation.navigate("ShootChecklist", { id: list.id })}
          />
        ))}
        {people.length > 0 && (
          <IconRow
            icon="people"
            title="People"
            detail={peopleInWords(people, shoot.date)}
            onPress={() => navigation.navigate("People", { id: shootId })}
          />
        )}
        {remindersOf(studio, shootId).map((reminder) => (
          <ReminderRow key={reminder.id} reminder={reminder} inShoot />
        ))}
        {notesOf(studio, shootId).map((note) => (
          <NoteRow key={note.id} note={note} inShoot />
        ))}
      </RowSection>
      <Row>
        <ActionsMenu
          label="Add to plan"
          renderButton={(action) => <LinkButton {...action} icon="add-circle" />}
          actions={[
            { label: "Attach checklist", icon: "checkbox", onPress: () => setSheet("templates") },
            { label: "New checklist", icon: "list", onPress: () => setSheet("title") },
            !lists.some(isRunSheet) && {
              label: "Run sheet",
              icon: "time",
              onPress: () => navigation.navigate("NewRunSheet", { id: shootId }),
            },
            { label: "Add person", icon: "person-add", onPress: () => setSheet("person") },
            {
              label: "Add note",
              icon: "document-text",
              onPress: () => navigation.navigate("NewNote", { shootId }),
            },
            {
              label: "Add reminder",
              icon: "alarm",
              onPress: () => navigation.navigate("NewReminder", { shootId }),
            },
          ]}
        />
      </Row>
      {sheet === "templates" && (
        <TemplateSheet
          attached={lists}
          onAttach={(copies) =>
            perform((current, { today }) => reattach(current, shootId, [], copies, today))
          }
          onClose={close}
        />
      )}
      {sheet === "title" && <TitleSheet heading="New checklist" store={start} onClose={close} />}
      {sheet === "person" && (
        <PersonSheet task={{ clientId: shoot.clientId, shoot }} onClose={close} />
      )}
    </Stack>
  );
}
