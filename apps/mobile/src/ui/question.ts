import { observable } from "../lib/observable";

export interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

interface OpenQuestion extends Question {
  cancelLabel: string;
  answer(yes: boolean): void;
}

/** The question that the web's own dialog is showing. */
export const openQuestion = observable<OpenQuestion | null>(null);
