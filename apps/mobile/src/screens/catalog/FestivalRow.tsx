import type { Festival } from "@festival/shared/contract/catalog";
import { router } from "expo-router";
import type { ComponentProps } from "react";
import { useApi } from "../../api/use-api";
import { ListRow } from "../../ui/ListRow";
import { Tag } from "../../ui/Tag";
import { SampleTag } from "./FestivalTags";
import { FestivalTile, type TileFestival } from "./FestivalTile";
import { datesAndPlaceText, type FestivalDates, type FestivalPlace } from "./festival-text";

interface FestivalRowProps extends Partial<ComponentProps<typeof ListRow>> {
  festival: TileFestival &
    FestivalDates &
    FestivalPlace &
    Pick<Festival, "id" | "isSample" | "cancelled">;
}

/** A compact row that opens the festival. Any of `ListRow`'s props replaces its default. */
export function FestivalRow({ festival, ...row }: FestivalRowProps) {
  const nowMs = useApi().now();
  return (
    <ListRow
      leading={<FestivalTile festival={festival} />}
      title={festival.name}
      subtitle={datesAndPlaceText(festival, { nowMs })}
      detail={
        festival.cancelled ? (
          <Tag label="Cancelled" variant="danger" />
        ) : (
          <SampleTag of={festival} />
        )
      }
      onPress={() => router.push(`/festival/${festival.id}`)}
      {...row}
    />
  );
}
