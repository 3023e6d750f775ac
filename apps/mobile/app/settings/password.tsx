export { ChangePasswordScreen as default } from "../../src/screens/settings/ChangePasswordScreen";
