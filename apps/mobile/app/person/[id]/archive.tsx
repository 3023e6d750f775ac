export { ArchiveScreen as default } from "../../../src/screens/archive/ArchiveScreen";
