export { DiscoverScreen as default } from "../../src/screens/discover/DiscoverScreen";
