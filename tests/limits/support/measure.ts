import { readFileSync } from "node:fs";

export const MB = 2 ** 20;

/** NaN once the process has gone, and on a system with no /proc. */
function statusMb(pid: number, field: "VmRSS" | "VmHWM"): number {
  try {
    const status = readFileSync(`/proc/${pid}/status`, "utf8");
    return Number(new RegExp(`${field}:\\s*(\\d+)`).exec(status)?.[1]) / 1024;
  } catch {
    return Number.NaN;
  }
}

/**
 * Prints how long `work` took, and the most that a process had in memory meanwhile. A cap on V8's
 * heap bounds neither Buffers nor the image library, so this is what the system counted.
 */
export async function measure<Result>(label: string, pid: number, work: () => Promise<Result>) {
  const [beforeMb, recordMb] = [statusMb(pid, "VmRSS"), statusMb(pid, "VmHWM")];
  let peakMb = beforeMb || 0;
  function sample(): void {
    const newRecordMb = statusMb(pid, "VmHWM");
    const nowMb = newRecordMb > recordMb ? newRecordMb : statusMb(pid, "VmRSS");
    if (nowMb > peakMb) peakMb = nowMb;
  }
  const sampling = setInterval(sample, 10);
  const startedAt = performance.now();
  try {
    const result = await work();
    sample();
    return { result, peakMb, grownMb: peakMb - (beforeMb || 0) };
  } finally {
    clearInterval(sampling);
    const ms = Math.round(performance.now() - startedAt).toLocaleString("en");
    const memory = `${Math.round(beforeMb)} → ${Math.round(peakMb)} MB`;
    process.stdout.write(`${label.padEnd(72)}${ms.padStart(7)} ms  ${memory}\n`);
  }
}
