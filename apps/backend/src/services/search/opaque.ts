/**
 * A parameter whose value the planner cannot see. One plan then serves every call, where
 * PostgreSQL would otherwise plan each afresh, which takes longer than running it.
 */
export const opaque = (position: number, type: string): string => `(select $${position}::${type})`;
