export { ImportScreen as default } from "../../src/screens/editor/import/ImportScreen";
