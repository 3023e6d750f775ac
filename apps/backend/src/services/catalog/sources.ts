export const STARTER_SOURCE = "Starter directory (model-compiled, unverified)";
export const EDITOR_SOURCE = "editor";
