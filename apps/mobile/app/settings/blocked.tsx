export { BlockedScreen as default } from "../../src/screens/settings/BlockedScreen";
