import { createStore } from "zustand/vanilla";

interface Wording {
  title: string;
  message: string;
  /** The way out that changes nothing. "Cancel" unless given. */
  decline?: string;
}

interface AnswerButton {
  label: string;
  destroys?: boolean;
}

export interface Question<Value> extends Wording {
  answers: (AnswerButton & { value: Value })[];
}

/** A question with one answer besides backing out. */
export type Confirmation = Wording & AnswerButton;

export interface OpenQuestion extends Question<unknown> {
  answer(value: unknown): void;
}

export const questions = createStore<{ current?: OpenQuestion }>(() => ({}));

export function withdrawQuestion(): void {
  questions.getState().current?.answer(undefined);
}

/** Shows a dialog, and resolves with the chosen value, or undefined if the user backs out. */
export function ask<const Value>(question: Question<Value>): Promise<Value | undefined> {
  withdrawQuestion();
  return new Promise((resolve) => {
    function answer(value: Value | undefined): void {
      questions.setState({ current: undefined });
      resolve(value);
    }
    questions.setState({ current: { ...question, answer } });
  });
}

export async function askToConfirm({
  label,
  destroys,
  ...wording
}: Confirmation): Promise<boolean> {
  return (await ask({ ...wording, answers: [{ value: true, label, destroys }] })) ?? false;
}

export function confirmDelete(title: string, message: string): Promise<boolean> {
  return askToConfirm({ title, message, label: "Delete", destroys: true });
}

export function confirmDiscard(): Promise<boolean> {
  return askToConfirm({
    title: "Discard your changes?",
    message: "What you entered here has not been saved.",
    label: "Discard",
    destroys: true,
    decline: "Keep editing",
  });
}
