export { RecapScreen as default } from "../../../../src/screens/recap/RecapScreen";
