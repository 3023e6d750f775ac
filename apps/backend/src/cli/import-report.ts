import {
  IMPORT_ACTIONS,
  type ImportKind,
  type ImportReport,
} from "@festival/shared/contract/imports";
import { countOf } from "../services/import/findings";

/** Without --verbose. Skipped rows are always listed in full. */
const LINES_SHOWN = 20;

const number = (count: number): string => count.toLocaleString("en");
const capitalized = (word: string): string => word[0]!.toUpperCase() + word.slice(1);

function section(title: string, lines: string[], most = Infinity): string[] {
  if (lines.length === 0) return [];
  const rest =
    lines.length > most ? [`and ${number(lines.length - most)} more (--verbose lists all)`] : [];
  return ["", `${title}:`, ...[...lines.slice(0, most), ...rest].map((line) => `  ${line}`)];
}

const remark = ({ line, sheet, reason }: ImportReport["skipped"][number]): string =>
  `${sheet ? `${sheet}, ` : ""}line ${line}: ${reason}`;

function columnLines({ columns, problem }: ImportReport): string[] {
  return columns
    .filter(({ fields }) => problem || fields.length > 0)
    .map(({ number: position, header, fields, samples }) => {
      const field = fields.length > 0 ? ` → ${fields.join(", ")}` : "";
      const example = problem ? `  (${samples.filter(Boolean).join(" | ")})` : "";
      return `${position}${header ? ` ${header}` : ""}${field}${example}`;
    });
}

function summary({ counts, applied }: ImportReport): string {
  const { added, changed, moved, cancelled, unchanged, skipped } = counts;
  const parts = [
    `${number(added)} added`,
    `${number(changed)} changed${moved > 0 ? ` (${number(moved)} moved)` : ""}`,
    `${number(cancelled)} cancelled`,
    `${number(unchanged)} unchanged`,
    `${number(skipped)} skipped`,
  ];
  return `${parts.join(", ")}.${applied ? "" : " This was a dry run: nothing was changed."}`;
}

export function formatReport(
  report: ImportReport,
  { kind, name, verbose }: { kind: ImportKind; name: string; verbose?: boolean },
): string {
  const most = verbose ? Infinity : LINES_SHOWN;
  const changes = IMPORT_ACTIONS.flatMap((action) => {
    const lines = report.changes
      .filter((change) => change.action === action)
      .map((change) => (change.detail ? `${change.name}: ${change.detail}` : change.name));
    return section(capitalized(action), lines, action === "cancelled" ? Infinity : most);
  });
  const lines = [
    `${name}: ${report.format}, ${countOf(report.counts.rows, "row")} of ${kind}`,
    ...section("Columns", columnLines(report)),
    ...changes,
    ...section("To check", report.warnings.map(remark), most),
    ...section("Skipped", report.skipped.map(remark)),
    ...section("Notes", report.notes),
    "",
    ...(report.problem ? [] : [summary(report)]),
  ];
  // A file's text must not reach the terminal as control sequences.
  return `${lines.map((line) => line.replace(/\p{Cc}/gu, " ")).join("\n")}\n`;
}
