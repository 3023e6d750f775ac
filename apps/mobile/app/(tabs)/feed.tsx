export { FeedScreen as default } from "../../src/screens/feed/FeedScreen";
