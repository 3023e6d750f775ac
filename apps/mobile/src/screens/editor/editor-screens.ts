export { ReportsScreen } from "../reports/ReportsScreen";
export { SuggestionsScreen } from "../search/SuggestionsScreen";
export { EditorHomeScreen } from "./EditorHomeScreen";
export { FestivalEditorScreen } from "./FestivalEditorScreen";
export { ImportScreen } from "./import/ImportScreen";
