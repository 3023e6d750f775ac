import type { Stage } from "@festival/shared/contract/catalog";
import { createStage, deleteStage, editStage, stageForm } from "@festival/shared/contract/editor";
import { HUES, hueAt } from "@festival/shared/hues";
import { FormField } from "../../ui/FormField";
import { EditSheet } from "./EditSheet";
import { ChoiceField } from "./fields";
import { useCatalogWrites } from "./use-catalog-writes";

const HUE_OPTIONS = Object.entries(HUES).map(([name, value]) => ({
  value,
  label: name[0]!.toUpperCase() + name.slice(1),
}));

interface StageSheetProps {
  festivalId: string;
  stage?: Stage;
  stageCount: number;
  onClosed(): void;
}

export function StageSheet({ festivalId, stage, stageCount, onClosed }: StageSheetProps) {
  const { api, shown, latest } = useCatalogWrites(festivalId);
  return (
    <EditSheet
      title={stage ? "Edit stage" : "New stage"}
      schema={stageForm}
      stored={stage}
      valuesOf={(stored) => ({
        name: stored?.name ?? "",
        colorHex: stored?.colorHex ?? hueAt(stageCount),
      })}
      reload={async () => (await latest()).stages.find(({ id }) => id === stage?.id)}
      save={(values, basedOn) =>
        shown(
          basedOn
            ? api.call(editStage, { params: basedOn, body: { values, basedOn } })
            : api.call(createStage, { params: { id: festivalId }, body: { values } }),
        )
      }
      removal={
        stage && {
          label: "Delete stage",
          question: `Delete ${stage.name}?`,
          remove: () => shown(api.call(deleteStage, { params: stage })),
        }
      }
      onClosed={onClosed}
    >
      {({ control }) => (
        <>
          <FormField control={control} name="name" label="Name" />
          <FormField control={control} name="colorHex" label="Colour" autoCorrect={false} />
          <ChoiceField control={control} name="colorHex" options={HUE_OPTIONS} />
        </>
      )}
    </EditSheet>
  );
}
