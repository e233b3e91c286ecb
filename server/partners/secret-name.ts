import { z } from 'zod';

/** Configuration never holds a secret, only the environment variable that does. Such keys end in `Env` or `Envs`. */
export const secretNameSchema = z
  .string()
  .regex(
    /^[A-Z][A-Z0-9_]*$/,
    'Give the name of an environment variable, not the secret',
  );
