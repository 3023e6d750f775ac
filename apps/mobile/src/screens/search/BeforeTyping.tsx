import type { SearchKind } from "@festival/shared/contract/search";
import History from "lucide-react-native/icons/clock";
import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import { memo } from "react";
import { Button } from "../../ui/Button";
import { Chip, ChipRow } from "../../ui/Chip";
import { EmptyState } from "../../ui/EmptyState";
import { IconButton } from "../../ui/IconButton";
import { ListRow } from "../../ui/ListRow";
import { SkeletonRows } from "../../ui/Skeleton";
import { GroupHeading, ResultList } from "./ResultList";
import { countOf } from "./search-answer";
import { useIdeas } from "./use-ideas";
import type { RecentSearches } from "./use-recent-searches";

const EXAMPLES = ["techno july germany", "jazz france", "metal august"];
const TITLES = {
  festivals: "Coming up",
  artists: "Artists to follow",
  people: "People you may know",
};

interface BeforeTypingProps {
  kind: SearchKind | undefined;
  recent: RecentSearches;
  onSearch(text: string): void;
  onOpen(words: string): void;
}

export const BeforeTyping = memo(function BeforeTyping({
  kind,
  recent,
  onSearch,
  onOpen,
}: BeforeTypingProps) {
  const { ideas, isPending } = useIdeas(kind);
  const isBare = countOf(ideas) === 0 && recent.texts.length === 0;

  const clear = (
    <Button
      variant="text"
      label="Clear"
      aria-label="Clear recent searches"
      onPress={recent.clear}
    />
  );
  const header = (
    <>
      {recent.texts.length > 0 && <GroupHeading title="Recent" action={clear} />}
      {recent.texts.map((text) => (
        <ListRow
          key={text}
          icon={History}
          title={text}
          onPress={() => onSearch(text)}
          trailing={
            <IconButton
              icon={X}
              size={18}
              tone="quiet"
              label={`Remove ${text}`}
              onPress={() => recent.remove(text)}
            />
          }
        />
      ))}
      {(!kind || kind === "festivals") && (
        <>
          <GroupHeading title="Try" />
          <ChipRow>
            {EXAMPLES.map((text) => (
              <Chip key={text} icon={Search} label={text} onPress={() => onSearch(text)} />
            ))}
          </ChipRow>
        </>
      )}
    </>
  );
  const prompt = (
    <EmptyState
      icon={Search}
      title={kind ? `Find ${kind}` : "Find festivals, artists and people"}
      message={`Type at least two letters of a ${kind === "people" ? "name or @handle" : "name"}.`}
    />
  );
  const footer = isPending ? <SkeletonRows /> : isBare ? prompt : null;
  return (
    <ResultList answer={ideas} titles={TITLES} header={header} footer={footer} onOpen={onOpen} />
  );
});
