export { PostScreen as default } from "../../src/screens/posts/PostScreen";
