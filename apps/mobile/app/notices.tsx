export { NoticesScreen as default } from "../src/screens/notices/NoticesScreen";
