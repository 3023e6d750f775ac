/** The world's numbering plans are large, so they load only when needed. */
export const loadRules = () => import("./normalise");
