import { replaceEqualDeep } from "@tanstack/react-query";
import { useRef, useSyncExternalStore } from "react";
import type { Observable } from "../../lib/observable";

/** Renders again only when the selected part changes, and keeps what is equal in it identical. */
export function useSelected<State, Part>(
  source: Observable<State>,
  select: (state: State) => Part,
): Part {
  const last = useRef<{ state: State; select: unknown; part: Part }>(null);
  return useSyncExternalStore(source.subscribe, () => {
    const state = source.get();
    if (last.current?.state !== state || last.current.select !== select) {
      last.current = { state, select, part: replaceEqualDeep(last.current?.part, select(state)) };
    }
    return last.current.part;
  });
}
