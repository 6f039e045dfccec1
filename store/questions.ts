import { createStore } from "zustand/vanilla";

export interface Question<Label extends string = string> {
  title: string;
  message: string;
  answers: { label: Label; destroys?: boolean }[];
  /** The way out that changes nothing. "Cancel" unless given. */
  decline?: string;
}

export interface OpenQuestion extends Question {
  answer(label: string | undefined): void;
}

export const questions = createStore<{ current?: OpenQuestion }>(() => ({}));

export function withdrawQuestion(): void {
  questions.getState().current?.answer(undefined);
}

/** Shows a dialog, and resolves with the chosen label, or undefined if the user backs out. */
export function ask<Label extends string>(question: Question<Label>): Promise<Label | undefined> {
  withdrawQuestion();
  return new Promise((resolve) => {
    function answer(label: string | undefined): void {
      questions.setState({ current: undefined });
      resolve(label as Label | undefined);
    }
    questions.setState({ current: { ...question, answer } });
  });
}

export async function confirmDelete(title: string, message: string): Promise<boolean> {
  return Boolean(await ask({ title, message, answers: [{ label: "Delete", destroys: true }] }));
}

export async function confirmDiscard(): Promise<boolean> {
  const answer = await ask({
    title: "Discard your changes?",
    message: "What you entered here has not been saved.",
    answers: [{ label: "Discard", destroys: true }],
    decline: "Keep editing",
  });
  return Boolean(answer);
}
