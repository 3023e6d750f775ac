import type { Festival, Stage } from "@festival/shared/contract/catalog";
import { useState } from "react";
import type { Lineup } from "../../offline/downloads/lineup";
import { ListRow } from "../../ui/ListRow";
import { countText } from "../catalog/festival-text";
import { StageSwatch } from "../lineup/StageSwatch";
import { RecordList } from "./RecordList";
import { StageSheet } from "./StageSheet";

export function StageList({ festival, lineup }: { festival: Festival; lineup: Lineup }) {
  const [editing, setEditing] = useState<{ stage?: Stage }>();
  const setCount = ({ id }: Stage) => lineup.sets.filter(({ stageId }) => stageId === id).length;
  return (
    <>
      <RecordList
        rows={lineup.stages}
        renderRow={(stage) => (
          <ListRow
            leading={<StageSwatch stage={stage} />}
            title={stage.name}
            subtitle={countText(setCount(stage), "set")}
            onPress={() => setEditing({ stage })}
          />
        )}
        empty={{ title: "No stages", message: "Every set needs one." }}
        addLabel="Add stage"
        onAdd={() => setEditing({})}
      />
      {editing && (
        <StageSheet
          festivalId={festival.id}
          stage={editing.stage}
          stageCount={lineup.stages.length}
          onClosed={() => setEditing(undefined)}
        />
      )}
    </>
  );
}
