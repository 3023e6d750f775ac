import { createContext, use } from "react";
import { createTheme, type Theme } from "./theme";

export const ThemeContext = createContext<Theme>(createTheme("dark", "amber"));

export const useTheme = (): Theme => use(ThemeContext);
