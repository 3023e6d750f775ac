export const PRIVACY_NOTE =
  "Numbers and e-mail addresses are scrambled on your phone before they are sent. Names never leave it, and nobody is messaged.";
