export { SuggestionsScreen as default } from "../../src/screens/search/SuggestionsScreen";
