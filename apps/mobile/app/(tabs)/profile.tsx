export { MyProfileScreen as default } from "../../src/screens/profile/MyProfileScreen";
