const PLACEHOLDER = /\{([^{}]*)\}/g;

export const placeholdersOf = (template: string): string[] =>
  [...template.matchAll(PLACEHOLDER)].map(([, name = '']) => name);

/** One pass, so that a value is never read as a placeholder itself. */
export const fillTemplate = (
  template: string,
  valueOf: (name: string) => string,
): string => template.replace(PLACEHOLDER, (_, name: string) => valueOf(name));
