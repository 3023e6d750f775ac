import {
  type ImportKind,
  type ImportReport,
  importFile,
  type ReadingOptions,
} from "@festival/shared/contract/imports";
import { LIMITS } from "@festival/shared/limits";
import { useQueryClient } from "@tanstack/react-query";
import { getDocumentAsync } from "expo-document-picker";
import { useRef, useState } from "react";
import type { UploadFile } from "../../../api/client";
import { messageOf } from "../../../api/errors";
import { useCatalogWrites } from "../use-catalog-writes";

const IMPORT_TIMEOUT_MS = 10 * 60_000;

export interface ImportChoices extends ReadingOptions {
  /** A column number for each field that the editor has chosen, or "" for none. */
  map: Record<string, string>;
  /** A value for rows that have none. */
  set: Record<string, string>;
  replace: boolean;
}

const NO_CHOICES: ImportChoices = { map: {}, set: {}, replace: false };

interface Attempt {
  file: { name: string; upload: UploadFile };
  choices: ImportChoices;
}

/** A file on its way into the catalog. Every choice gives a new preview, until it is applied. */
export function useImport(kind: ImportKind, festivalId: string | undefined) {
  const { api, shown } = useCatalogWrites(festivalId);
  const reads = useQueryClient();
  const [attempt, setAttempt] = useState<Attempt>();
  const [outcome, setOutcome] = useState<{ report?: ImportReport; failure?: string }>({});
  const [isBusy, setBusy] = useState(false);
  const latest = useRef<Attempt>(undefined);

  async function send(sent: Attempt, dryRun: boolean): Promise<void> {
    latest.current = sent;
    setAttempt(sent);
    setBusy(true);
    const { map, set, ...options } = sent.choices;
    const tables = { map: JSON.stringify(map), set: JSON.stringify(set) };
    const body = { ...options, ...tables, file: sent.file.upload, kind, festivalId, dryRun };
    try {
      const call = api.call(importFile, { body }, { timeoutMs: IMPORT_TIMEOUT_MS });
      if (!dryRun) await shown(call.then(() => reads.invalidateQueries()));
      const report = await call;
      if (latest.current === sent) setOutcome({ report });
    } catch (error) {
      // The columns stay, so that the choice which failed can be taken back.
      if (latest.current === sent)
        setOutcome(({ report }) => ({ report, failure: messageOf(error) }));
    }
    if (latest.current === sent) setBusy(false);
  }

  async function chooseFile(): Promise<void> {
    const [asset] = (await getDocumentAsync({ base64: false })).assets ?? [];
    if (!asset) return;
    if ((asset.size ?? 0) > LIMITS.importBytes) {
      setAttempt(undefined);
      return setOutcome({ failure: `A file can be at most ${LIMITS.importBytes / 2 ** 20} MB.` });
    }
    const { uri, name, mimeType: type = "application/octet-stream" } = asset;
    setOutcome({});
    await send(
      { file: { name, upload: asset.file ?? { uri, name, type } }, choices: NO_CHOICES },
      true,
    );
  }

  return {
    ...outcome,
    isBusy,
    fileName: attempt?.file.name,
    choices: attempt?.choices ?? NO_CHOICES,
    chooseFile,
    choose: (change: Partial<ImportChoices>) =>
      attempt && send({ ...attempt, choices: { ...attempt.choices, ...change } }, true),
    apply: () => attempt && send({ ...attempt }, false),
  };
}
