export { FestivalEditorScreen as default } from "../../../src/screens/editor/FestivalEditorScreen";
