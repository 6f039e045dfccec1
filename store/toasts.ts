import { createStore } from "zustand/vanilla";

export interface Toast {
  message: string;
  action?: { label: string; run(): void; undoes?: boolean };
}

/** `serial` tells a toast from the one before it, even when they say the same. */
export const toasts = createStore<{ current?: Toast; serial: number }>(() => ({ serial: 0 }));

export function showToast(message: string, action?: Toast["action"]): void {
  toasts.setState(({ serial }) => ({ current: { message, action }, serial: serial + 1 }));
}

export function dismissToast(toast: Toast): void {
  if (toasts.getState().current === toast) toasts.setState({ current: undefined });
}
