import { markMatches } from "@festival/shared/names/marks";
import { memo } from "react";
import { Span } from "../../ui/Text";

/** Inside a `Text`: the label, with the letters that the search matched picked out. */
export const Marked = memo(function Marked({ label, text }: { label: string; text: string }) {
  let position = 0;
  return markMatches(label, text).map((part) => {
    position += part.text.length;
    return part.isMatch ? (
      <Span key={position} tone="accent" bold testID="matched">
        {part.text}
      </Span>
    ) : (
      part.text
    );
  });
});
