import { Span } from "../../ui/Text";

/** " at Winterlicht · Dome", to follow the author's name. */
export function PostPlace({ festival, stage }: { festival?: string; stage?: string | null }) {
  if (!festival) return null;
  return (
    <>
      {" at "}
      <Span bold>{festival}</Span>
      {stage ? ` · ${stage}` : null}
    </>
  );
}
