export { ArtistScreen as default } from "../../src/screens/artist/ArtistScreen";
