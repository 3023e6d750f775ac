import type { Recommendation } from "@festival/shared/contract/discover";
import { genreLabel } from "@festival/shared/genres";
import { namesText } from "../../catalog/festival-text";

/** The strongest reason for a recommendation, by name. */
export function reasonText({ followedArtists, seenArtists, genres }: Recommendation): string {
  if (followedArtists.count > 0) return `You follow ${namesText(followedArtists)}`;
  if (seenArtists.count > 0) return `You saw ${namesText(seenArtists)}`;
  return `You like ${namesText({ names: genres.slice(0, 2).map(genreLabel), count: genres.length })}`;
}
