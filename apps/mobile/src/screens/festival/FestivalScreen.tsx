import { getFestival } from "@festival/shared/contract/discover";
import { useLocalSearchParams } from "expo-router";
import Share from "lucide-react-native/icons/share";
import { isNotFound } from "../../api/errors";
import { useApi } from "../../api/use-api";
import { useRead } from "../../api/use-read";
import { shareLink } from "../../device/share-link";
import { useFestival } from "../../offline/react/use-downloads";
import { ErrorState } from "../../ui/ErrorState";
import { Header } from "../../ui/Header";
import { IconButton } from "../../ui/IconButton";
import { Screen } from "../../ui/Screen";
import { SkeletonRows } from "../../ui/Skeleton";
import { DetailFrame } from "../catalog/DetailFrame";
import { genreHue } from "../catalog/genre-hue";
import { DownloadButton } from "./Download";
import { FestivalPage } from "./FestivalPage";
import { useListedFestival } from "./use-listed-festival";

export function FestivalScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { baseUrl } = useApi();
  const copy = useFestival(id);
  const { data: detail, error, refetch } = useRead(getFestival, { params: { id } });
  const listed = useListedFestival(id);
  const festival = copy.festival ?? detail?.festival ?? (isNotFound(error) ? undefined : listed);

  function retry() {
    refetch();
    copy.retry();
  }
  if (!festival) {
    return (
      <Screen header={<Header back />}>
        {error ? <ErrorState error={error} onRetry={retry} /> : <SkeletonRows />}
      </Screen>
    );
  }
  const url = `${detail?.publicUrl ?? baseUrl}/app/festival/${id}`;
  return (
    <DetailFrame
      title={festival.name}
      hue={genreHue(festival)}
      actions={
        <>
          <IconButton
            icon={Share}
            label="Share"
            onPress={() => shareLink({ title: festival.name, url })}
          />
          <DownloadButton festivalId={id} />
        </>
      }
    >
      {(onScroll) => (
        <FestivalPage
          key={id}
          festival={festival}
          copy={{ ...copy, retry }}
          detail={detail}
          onScroll={onScroll}
        />
      )}
    </DetailFrame>
  );
}
