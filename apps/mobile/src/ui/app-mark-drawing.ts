import { ACCENTS, type Accent } from "./theme";

const NIGHT = "#141417";

/** Three stages of a timetable, which also read as a sound meter. On a square of side 100. */
const SETS = [
  { x: 22, y: 43, height: 35, isPicked: true },
  { x: 22, y: 22, height: 16, isPicked: false },
  { x: 42.5, y: 22, height: 36, isPicked: true },
  { x: 42.5, y: 63, height: 15, isPicked: false },
  { x: 63, y: 22, height: 28, isPicked: false },
  { x: 63, y: 55, height: 23, isPicked: true },
];

/** The app's icon as shapes, for both the launcher's files and the screens that show it. */
export function appMarkDrawing(accent: Accent) {
  const { fill } = ACCENTS[accent];
  // The standard icon is the app by night; each other one is its colour by day.
  const [ground, ink] = accent === "amber" ? [NIGHT, fill] : [fill, NIGHT];
  return {
    ground,
    blocks: SETS.map(({ isPicked, ...box }) => ({
      ...box,
      width: 15,
      rx: 5,
      fill: ink,
      opacity: isPicked ? 1 : 0.3,
    })),
  };
}
