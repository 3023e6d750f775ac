export { EditorHomeScreen as default } from "../../src/screens/editor/EditorHomeScreen";
