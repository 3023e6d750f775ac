export { PersonScreen as default } from "../../../src/screens/profile/PersonScreen";
