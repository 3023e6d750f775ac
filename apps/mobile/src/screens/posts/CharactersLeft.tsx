import { Text } from "../../ui/Text";

const SHOWN_FROM = 60;

/** Says nothing until the limit is near. */
export function CharactersLeft({ text, most }: { text: string; most: number }) {
  const left = most - [...text.trim()].length;
  if (left > SHOWN_FROM) return null;
  return (
    <Text variant="caption" tone={left < 0 ? "danger" : "quiet"} aria-live="polite">
      {left < 0 ? `${-left} over the limit of ${most}` : `${left} left`}
    </Text>
  );
}
