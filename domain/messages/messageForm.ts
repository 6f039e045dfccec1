import { object, type ObjectSchema } from "yup";

import { excerpt } from "@/utils/text";

import { create, type Edit, saveFields } from "../edits";
import { requiredText, TEXT_LIMITS, textRule } from "../inputRules";
import type { Message, Saved } from "../records";
import { detailIn, placeholdersIn } from "./placeholders";

export interface MessageForm {
  title: string;
  body: string;
}

const LONGEST_MESSAGE = 10_000;
const NEW_MESSAGE: MessageForm = { title: "", body: "Hi {name},\n\n" };

function placeholderProblem(body: string): string | undefined {
  const mistyped = placeholdersIn(body).find((placeholder) => !detailIn(placeholder));
  return (
    mistyped && `“${excerpt(mistyped)}” can't be filled in. Remove it, and tap a detail instead.`
  );
}

export const messageFormSchema: ObjectSchema<MessageForm> = object({
  title: requiredText(TEXT_LIMITS.name, "Give the message a title."),
  body: requiredText(LONGEST_MESSAGE, "Write the message.").concat(textRule(placeholderProblem)),
});

export const messageToForm = ({ title, body }: MessageForm = NEW_MESSAGE): MessageForm => ({
  title,
  body,
});

function messageFromForm({ title, body }: MessageForm): Saved<Message, MessageForm> {
  return { title: title.trim(), body: body.trim() };
}

export function saveMessage(opened: Message | undefined, form: MessageForm): Edit {
  return (_studio, { newId }) => [
    opened
      ? saveFields(opened, messageFromForm(opened), messageFromForm(form))
      : create("message", newId(), messageFromForm(form)),
  ];
}
