import { createContext } from "react";

/** True above the tab bar, which already keeps clear of the home bar. */
export const InTabContext = createContext(false);
