import { editorRoute } from "../../src/screens/editor/editor-route";

export default editorRoute("EditorHomeScreen");
