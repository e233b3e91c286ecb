import { z } from 'zod';

/** A check for a list, which points at each id that an earlier item has. */
export const uniqueIds = z.superRefine<{ id: string }[]>((items, context) => {
  const seen = new Set<string>();
  items.forEach(({ id }, index) => {
    if (seen.has(id)) {
      context.addIssue({
        code: 'custom',
        path: [index, 'id'],
        message: `"${id}" is used twice`,
      });
    }
    seen.add(id);
  });
});
