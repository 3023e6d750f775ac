import { createContext } from "react";
import type { UserScope } from "./session";

export const UserContext = createContext<UserScope | null>(null);
