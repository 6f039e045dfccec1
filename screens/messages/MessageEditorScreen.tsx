import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";

import { DeleteButton } from "@/components/form/DeleteButton";
import { TextField } from "@/components/form/TextField";
import { WordingField } from "@/components/messages/WordingField";
import { FormPage } from "@/components/page/FormPage";
import { GonePage } from "@/components/page/GonePage";
import { PillButton } from "@/components/PillButton";
import { EarlierVersionsLink } from "@/components/sync/EarlierVersionsLink";
import {
  type MessageForm,
  messageFormSchema,
  messageToForm,
  saveMessage,
} from "@/domain/messages/messageForm";
import { originalOf } from "@/domain/messages/messageList";
import { AS_EDIT } from "@/hooks/useEditor";
import { useInitialValue } from "@/hooks/useInitialValue";
import { usePageEditor } from "@/hooks/usePageEditor";
import { useStudio } from "@/hooks/usePlanner";
import type { RouteProps } from "@/navigation/routes";

export function MessageEditorScreen({
  navigation,
  route,
}: RouteProps<"NewMessage" | "EditMessage">): ReactElement {
  const id = route.params?.id;
  const studio = useStudio();
  const opened = useInitialValue(() => studio.message.get(id));
  const editor = usePageEditor({
    thing: "message",
    isNew: !opened,
    schema: messageFormSchema,
    initial: messageToForm(opened),
    toEdit: (form) => saveMessage(opened, form),
    onStored: navigation.goBack,
  });
  const { control, setValue } = editor.form;
  const typed = useWatch({ control });
  if (id && !opened) return <GonePage thing="message" />;
  const original = opened && originalOf(opened);

  function resetTo({ title, body }: MessageForm): void {
    setValue("title", title, AS_EDIT);
    setValue("body", body, AS_EDIT);
  }

  return (
    <FormPage title={opened ? "Edit message" : "New message"} editor={editor}>
      <TextField control={control} name="title" label="Title" autoFocus={!opened} />
      <WordingField form={editor.form} />
      {opened && <EarlierVersionsLink id={opened.id} inEditor />}
      {original && (typed.title !== original.title || typed.body !== original.body) && (
        <PillButton label="Reset to the original" onPress={() => resetTo(original)} />
      )}
      {opened && !original && (
        <DeleteButton record={opened} thing="message" onDeleted={editor.abandon} />
      )}
    </FormPage>
  );
}
