import type { FestivalBrief } from "@festival/shared/contract/festival-brief";
import { isOnNow } from "@festival/shared/rules/festival-time";
import { toMs } from "@festival/shared/time/zone";
import { Span } from "../../ui/Text";

interface PostPlaceProps {
  /** An unsent post may know only its name. */
  festival: (Pick<FestivalBrief, "name"> & Partial<FestivalBrief>) | null;
  stage?: string | null;
  writtenAt: string;
}

/** Follows the author's name: " at Winterlicht · Dome" or, before and after, " posted about …". */
export function PostPlace({ festival, stage, writtenAt }: PostPlaceProps) {
  if (!festival) return null;
  const { startsAt = null, endsAt = null } = festival;
  return (
    <>
      {isOnNow({ startsAt, endsAt }, toMs(writtenAt)) ? " at " : " posted about "}
      <Span bold>{festival.name}</Span>
      {stage ? ` · ${stage}` : null}
    </>
  );
}
