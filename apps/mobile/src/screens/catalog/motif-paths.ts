/** The side of the square that a motif is drawn on. */
export const MOTIF_SIZE = 200;

const times = (count: number, draw: (at: number) => string): string =>
  Array.from({ length: count }, (_, at) => draw(at)).join("");

/** Each gives a path to stroke. `vary` is a steady number from 0 to 1 for each of its parts. */
const MOTIFS: ((vary: (part: number) => number) => string)[] = [
  function soundRings(vary) {
    const [x, y] = [130 + vary(1) * 60, 20 + vary(2) * 50];
    return times(7, (at) => {
      const r = 12 + at * 17;
      return `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0`;
    });
  },
  function levelMeter(vary) {
    return times(13, (at) => `M${194 - at * 14} -5v${(30 + vary(at) * 120) * (1 - at / 16)}`);
  },
  function stageLights(vary) {
    return times(9, (at) => {
      const angle = 1.35 + at * 0.2 + vary(0) * 0.2;
      const point = (far: number) => `${195 + Math.cos(angle) * far} ${Math.sin(angle) * far - 15}`;
      return `M${point(50)}L${point(130 + vary(at) * 70)}`;
    });
  },
  function waves(vary) {
    const swell = 14 + vary(1) * 16;
    return times(8, (at) => `M0 ${at * 18 - 20}q25 ${swell} 50 8t50 8t50 8t60 8`);
  },
];

/** Festivals have no photos, so each name gets a drawing of its own, the same every time. */
export function motifOf(name: string): string {
  let seed = 0;
  for (const character of name) seed = (seed * 31 + character.charCodeAt(0)) % 9973;
  const vary = (part: number) => Math.abs(Math.sin(seed + part * 12.9) * 437) % 1;
  return MOTIFS[seed % MOTIFS.length]!(vary);
}
