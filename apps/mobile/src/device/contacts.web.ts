import type { AddressBook } from "../contacts/address-book";

/** The Contact Picker API, which only some phone browsers have. */
interface ContactPicker {
  select(
    fields: string[],
    options: { multiple: boolean },
  ): Promise<{ email: string[]; tel: string[] }[]>;
}

const picker = (navigator as { contacts?: ContactPicker }).contacts;

export const addressBook: AddressBook = {
  access: async () => (picker ? "askable" : "unsupported"),
  async read() {
    const chosen = await picker?.select(["email", "tel"], { multiple: true });
    if (!chosen?.length) return null;
    return {
      emails: chosen.flatMap(({ email }) => email),
      phones: chosen.flatMap(({ tel }) => tel),
    };
  },
};
