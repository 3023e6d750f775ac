import { Contact, ContactField, getPermissionsAsync, requestPermissionsAsync } from "expo-contacts";
import type { AddressBook } from "../contacts/address-book";

export const addressBook: AddressBook = {
  async access() {
    const { granted, canAskAgain } = await getPermissionsAsync();
    return granted || canAskAgain ? "askable" : "denied";
  },
  async read() {
    if (!(await requestPermissionsAsync()).granted) return null;
    const contacts = await Contact.getAllDetails([ContactField.EMAILS, ContactField.PHONES]);
    return {
      emails: contacts.flatMap(({ emails }) => emails.flatMap(({ address }) => address ?? [])),
      phones: contacts.flatMap(({ phones }) => phones.flatMap(({ number }) => number ?? [])),
    };
  },
};
