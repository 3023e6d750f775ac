export { LineupScreen as default } from "../../../src/screens/lineup/LineupScreen";
