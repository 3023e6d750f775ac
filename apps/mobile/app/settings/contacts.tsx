export { ContactsScreen as default } from "../../src/screens/contacts/ContactsScreen";
