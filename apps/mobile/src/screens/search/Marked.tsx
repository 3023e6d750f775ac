import { markMatches } from "@festival/shared/names/marks";
import { createContext, memo, use } from "react";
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

/** What a list's rows answer. Kept out of their props, so that a keystroke redraws only the marks. */
export const SearchedText = createContext("");

export const Matched = ({ label }: { label: string }) => (
  <Marked label={label} text={use(SearchedText)} />
);
