import type { ReactElement } from "react";

import { notesOf } from "@/domain/workspace/notes";
import { remindersOf } from "@/domain/workspace/reminders";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useStudio } from "@/hooks/usePlanner";

import { RowCard } from "../FlatCard";
import { LinkButton } from "../LinkButton";
import { Section } from "../Section";
import { Row } from "../Stack";
import { NoteRow } from "./NoteRow";
import { ReminderRow } from "./ReminderRow";

/** A shoot's reminders and notes from the Workspace. */
export function LinkedEntries({ shootId }: { shootId: string }): ReactElement {
  const navigation = useAppNavigation();
  const studio = useStudio();
  const rows = [
    ...remindersOf(studio, shootId).map((reminder) => (
      <ReminderRow key={reminder.id} reminder={reminder} inShoot />
    )),
    ...notesOf(studio, shootId).map((note) => <NoteRow key={note.id} note={note} inShoot />),
  ];
  return (
    <Section title="Workspace">
      <RowCard>{rows}</RowCard>
      <Row wrap gap="gutter">
        <LinkButton
          icon="add-circle"
          label="Add note"
          onPress={() => navigation.navigate("NewNote", { shootId })}
        />
        <LinkButton
          icon="add-circle"
          label="Add reminder"
          onPress={() => navigation.navigate("NewReminder", { shootId })}
        />
      </Row>
    </Section>
  );
}
