/** Addresses and numbers as their owner saved them. Names are never read. */
export interface ContactDetails {
  emails: string[];
  phones: string[];
}

export interface AddressBook {
  /** "denied" means that only the system's settings can allow it now. */
  access(): Promise<"askable" | "denied" | "unsupported">;
  /** Asks for permission if need be. Null when the user says no. */
  read(): Promise<ContactDetails | null>;
}
