import { importFile, UPLOAD_REPORT_ROWS } from "@festival/shared/contract/imports";
import { type Route, serve } from "../http/route";
import { fileOf } from "../services/import/readers/import-file";

const cut = <Item>(list: Item[]): Item[] => list.slice(0, UPLOAD_REPORT_ROWS);

export const importRoutes: Route[] = [
  serve(importFile, async ({ body: { file, festivalId, ...options } }, services) => {
    // Loaded on first use: a server that never imports need not hold the readers.
    const { runImport } = await import("../services/import/run-import");
    const upload = file as unknown as File;
    const name = upload.name.replace(/\p{Cc}/gu, "").slice(-100) || "upload";
    const report = await runImport(services, {
      ...options,
      festival: festivalId,
      file: fileOf(name, new Uint8Array(await upload.arrayBuffer())),
    });
    // An editor looks first for what will be lost or moved.
    const changes = report.changes.toSorted(
      (a, b) => Number(a.action === "added") - Number(b.action === "added"),
    );
    return {
      ...report,
      changes: cut(changes),
      skipped: cut(report.skipped),
      warnings: cut(report.warnings),
    };
  }),
];
