import { genreFamily } from "@festival/shared/genres";
import { HUES, hueFor } from "@festival/shared/hues";

const HUE_BY_FAMILY: Record<string, string> = {
  electronic: HUES.violet,
  rock: HUES.green,
  metal: HUES.indigo,
  punk: HUES.lime,
  pop: HUES.pink,
  "hip-hop": HUES.teal,
  soul: HUES.pink,
  jazz: HUES.blue,
  folk: HUES.tan,
  reggae: HUES.lime,
};

/** A festival or an artist takes the hue of its first genre's family. */
export function genreHue({ genres, name }: { genres: readonly string[]; name: string }): string {
  const family = genres[0] && genreFamily(genres[0]);
  return family ? (HUE_BY_FAMILY[family] ?? hueFor(family)) : hueFor(name);
}
