import { IMPORT_KINDS, type ImportKind } from "@festival/shared/contract/imports";
import { useLocalSearchParams } from "expo-router";
import FileUp from "lucide-react-native/icons/file-up";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useFestival } from "../../../offline/react/use-downloads";
import { Banner } from "../../../ui/Banner";
import { Button } from "../../../ui/Button";
import { goBack } from "../../../ui/go-back";
import { Header } from "../../../ui/Header";
import { space } from "../../../ui/metrics";
import { Screen } from "../../../ui/Screen";
import { Segmented } from "../../../ui/Segmented";
import { Text } from "../../../ui/Text";
import { SearchPicker } from "../../search/SearchPicker";
import { ColumnChoice } from "./ColumnChoice";
import { withControlNames } from "./import-text";
import { ReadingChoices } from "./ReadingChoices";
import { ReportCounts, ReportRows } from "./Report";
import { useImport } from "./use-import";

const KINDS = {
  festivals: { label: "Festivals", files: "CSV, TSV, xlsx or JSON" },
  artists: { label: "Artists", files: "CSV, TSV, xlsx or JSON" },
  timetable: { label: "Set times", files: "CSV, TSV, xlsx, JSON, iCalendar or Clashfinder" },
} as const;
const KIND_OPTIONS = IMPORT_KINDS.map((value) => ({ value, label: KINDS[value].label }));

export function ImportScreen() {
  const params = useLocalSearchParams<{ kind?: string; festival?: string }>();
  const [kind, setKind] = useState(
    IMPORT_KINDS.find((each) => each === params.kind) ?? "festivals",
  );
  const [chosenId, setChosenId] = useState(params.festival);
  const festivalId = kind === "timetable" ? chosenId : undefined;
  const { festival } = useFestival(festivalId);

  const header = <Header back title="Import a file" subtitle={festival?.name} />;
  const kinds = !params.festival && (
    <Segmented label="What the file holds" options={KIND_OPTIONS} value={kind} onChange={setKind} />
  );
  if (kind === "timetable" && !festivalId) {
    return (
      <Screen scroll header={header}>
        {kinds}
        <View style={styles.flush}>
          <SearchPicker
            kind="festivals"
            label="Which festival?"
            onPick={({ id }) => setChosenId(id)}
          />
        </View>
      </Screen>
    );
  }
  return <FileImport key={kind} {...{ kind, festivalId, header, kinds }} />;
}

interface FileImportProps {
  kind: ImportKind;
  festivalId: string | undefined;
  header: ReactNode;
  kinds: ReactNode;
}

function FileImport({ kind, festivalId, header, kinds }: FileImportProps) {
  const { report, failure, isBusy, fileName, choices, chooseFile, choose, apply } = useImport(
    kind,
    festivalId,
  );
  const problem = failure ?? report?.problem;

  function mainAction() {
    if (report?.applied) return <Button label="Done" onPress={goBack} />;
    if (!fileName) return <Button icon={FileUp} label="Choose a file" onPress={chooseFile} />;
    // Nothing is imported that has not been previewed as it stands.
    if (failure) return <Button label="Preview again" busy={isBusy} onPress={() => choose({})} />;
    return <Button label="Import" busy={isBusy} disabled={Boolean(problem)} onPress={apply} />;
  }

  return (
    <Screen scroll header={header} footer={mainAction()}>
      {kinds}
      {fileName ? (
        <Banner message={fileName} action={{ label: "Change", onPress: chooseFile }} />
      ) : (
        <Text tone="quiet">
          Choose a {KINDS[kind].files} file. You see what would change before anything does.
        </Text>
      )}
      {problem ? <Banner tone="danger" message={withControlNames(problem)} /> : null}
      {report && !report.problem && <ReportCounts report={report} />}
      {fileName && !report?.applied && (
        <>
          {report && <ColumnChoice {...{ kind, choices, choose }} columns={report.columns} />}
          <ReadingChoices {...{ kind, choices, choose }} />
        </>
      )}
      {report && <ReportRows report={report} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ flush: { marginHorizontal: -space.lg } });
