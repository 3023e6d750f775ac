import { SingleBar } from "cli-progress";
import { PHASES, type Phase } from "../services/import/request";
import type { CliContext } from "./context";

/** A run shorter than this shows no bar. */
const QUIET_MS = 500;
const STEPS = 100;

/** Draws only on a terminal. */
export function showProgress(stream: CliContext["stderr"]): {
  update(phase: Phase, share: number): void;
  stop(): void;
} {
  const bar = new SingleBar({
    stream,
    format: "{phase} [{bar}] {percentage}%  {duration_formatted}",
    clearOnComplete: true,
    linewrap: true,
    gracefulExit: false,
  });
  const startedMs = performance.now();
  let isShown = false;
  return {
    update(phase, share) {
      const step = (STEPS * (PHASES.indexOf(phase) + Math.min(share, 1))) / PHASES.length;
      if (isShown) bar.update(step, { phase });
      else if (performance.now() - startedMs > QUIET_MS) {
        isShown = true;
        bar.start(STEPS, step, { phase });
      }
    },
    stop: () => bar.stop(),
  };
}
