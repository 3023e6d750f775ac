import type { Scene } from "./scene";

const POINTS = { followedArtist: 3, seenArtist: 2, genre: 1 };

function sumByRow(
  { index }: Scene,
  parts: [rows: readonly number[], points: number][],
): Int32Array {
  const sums = new Int32Array(index.entries.length);
  for (const [rows, points] of parts) for (const row of rows) sums[row]! += points;
  return sums;
}

/** How well each row suits the viewer. One of their genres counts once, even if it is a family. */
export const matchScores = (scene: Scene): Int32Array =>
  sumByRow(scene, [
    [scene.ties.followed, POINTS.followedArtist],
    [scene.ties.seen, POINTS.seenArtist],
    ...[...new Set(scene.genres)].map((genre): [readonly number[], number] => [
      scene.index.facets.genres.rowsWith(genre),
      POINTS.genre,
    ]),
  ]);

export const friendCounts = (scene: Scene): Int32Array =>
  sumByRow(scene, [[scene.ties.friends, 1]]);
