export { FriendsScreen as default } from "../src/screens/friends/FriendsScreen";
