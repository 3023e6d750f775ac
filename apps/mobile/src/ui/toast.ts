import { observable } from "../lib/observable";

export interface Toast {
  message: string;
  tone?: "neutral" | "danger";
  action?: { label: string; onPress(): void };
}

export const currentToast = observable<Toast | null>(null);

/** Shows a short message over whatever screen is open. */
export const showToast = (message: string, options: Omit<Toast, "message"> = {}): void =>
  currentToast.set({ message, ...options });
