export { DownloadsScreen as default } from "../../src/screens/settings/DownloadsScreen";
