/**
 * A parameter whose value the planner cannot see. PostgreSQL plans a statement
 * anew at every run while its values make it look cheaper than usual, as a list
 * of one does, and for a lookup that costs several times the work itself.
 */
export const opaque = (parameter: string, type: string): string =>
  `(SELECT ${parameter}::${type})::${type}`;
