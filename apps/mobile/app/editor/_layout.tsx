export { EditorGate as default } from "../../src/screens/editor/EditorGate";
