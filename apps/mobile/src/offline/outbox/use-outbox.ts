import { createContext, use } from "react";
import { useSelected } from "../react/use-selected";
import type { Outbox } from "./outbox";
import type { Unsent } from "./unsent";

export const OutboxContext = createContext<Outbox | null>(null);

export function useOutbox(): Outbox {
  const outbox = use(OutboxContext);
  if (!outbox) throw new Error("useOutbox needs an OutboxProvider above it");
  return outbox;
}

export const useUnsent = <Part>(select: (unsent: Unsent) => Part): Part =>
  useSelected(useOutbox().unsent, select);
