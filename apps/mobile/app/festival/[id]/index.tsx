export { FestivalScreen as default } from "../../../src/screens/festival/FestivalScreen";
