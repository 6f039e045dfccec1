import { type ReactElement, useState } from "react";

import { ChipGroup, ChoiceChip } from "@/components/ChoiceChip";
import { NothingHere } from "@/components/NothingHere";
import { ListPage } from "@/components/page/ListPage";
import { TopBar } from "@/components/page/TopBar";
import { AddButton } from "@/components/RoundButton";
import { SearchBox } from "@/components/SearchBox";
import { NoteRow } from "@/components/workspace/NoteRow";
import { useTodoRows } from "@/components/workspace/useTodoRows";
import type { Note, Reminder } from "@/domain/records";
import { findNotes } from "@/domain/workspace/notes";
import { findReminders } from "@/domain/workspace/reminders";
import { findTodos, type Todo } from "@/domain/workspace/todos";
import { useNow } from "@/hooks/useClock";
import { useJustSaved } from "@/hooks/useJustSaved";
import { useStudio } from "@/hooks/usePlanner";
import type { RouteProps } from "@/navigation/routes";

const FILTERS = ["notes", "open", "done"] as const;
const FILTER_LABELS = { notes: "Notes", open: "Reminders", done: "Done" };

const WHEN_EMPTY = {
  notes: {
    icon: "document-text",
    title: "No notes yet",
    sentence: "Keep ideas, places and plans here. Only you see them.",
  },
  open: {
    icon: "alarm",
    title: "No reminders",
    sentence: "A reminder shows on Today when it is due.",
  },
  done: {
    icon: "checkmark-circle",
    title: "Nothing done yet",
    sentence: "Reminders that you tick off end up here.",
  },
} as const;

type Filter = (typeof FILTERS)[number];
type Entry = Note | Reminder;

function filterOf(entry: Entry): Filter {
  if (entry.kind === "note") return "notes";
  return entry.done ? "done" : "open";
}

export function WorkspaceScreen({ navigation }: RouteProps<"Workspace">): ReactElement {
  const studio = useStudio();
  const [filter, setFilter] = useState<Filter>("notes");
  const [typed, setTyped] = useState("");
  const query = typed.trim();
  const showsNotes = filter === "notes";
  const now = useNow();
  function entriesUnder(name: Filter): (Note | Todo)[] {
    if (name === "notes") return findNotes(studio, query);
    return name === "open" ? findTodos(studio, query, now) : findReminders(studio, name, query);
  }
  const entries = entriesUnder(filter);
  const { rowOf, sheets } = useTodoRows(
    entries.filter((entry) => entry.kind !== "note"),
    now,
  );
  const saved = useJustSaved<Entry>(
    (id) => studio.note.get(id) ?? studio.reminder.get(id),
    (entry) => {
      setFilter(filterOf(entry));
      if (!entriesUnder(filterOf(entry)).includes(entry)) setTyped("");
    },
  );
  const add = (): void =>
    showsNotes ? navigation.navigate("NewNote") : navigation.navigate("NewReminder");
  const thing = showsNotes ? "note" : "reminder";

  return (
    <ListPage
      header={
        <>
          <TopBar title="Workspace">
            <AddButton label={`New ${thing}`} onPress={add} />
          </TopBar>
          <SearchBox
            label="Search the workspace"
            placeholder={`Search ${thing}s`}
            value={typed}
            onChangeText={setTyped}
          />
          <ChipGroup label="Show">
            {FILTERS.map((name) => (
              <ChoiceChip
                key={name}
                filter
                label={FILTER_LABELS[name]}
                chosen={name === filter}
                onPress={() => setFilter(name)}
              />
            ))}
          </ChipGroup>
          {sheets}
        </>
      }
      items={entries}
      scrollTo={saved}
      resetKey={filter + query}
      renderRow={(entry) => (entry.kind === "note" ? <NoteRow note={entry} /> : rowOf(entry))}
      empty={
        query ? (
          <NothingHere
            icon="search"
            title="Nothing found"
            sentence="Try other words, or another filter."
          />
        ) : (
          <NothingHere {...WHEN_EMPTY[filter]} action={{ label: `Add ${thing}`, onPress: add }} />
        )
      }
    />
  );
}
