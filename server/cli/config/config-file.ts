import { z } from 'zod';
import {
  colorSchema,
  countrySchema,
  slugSchema,
} from '../../../contract/common';
import { currencySchema } from '../../../contract/payouts/schemas';
import type { Config } from '../../libs/config';
import type { AppContext } from '../context';
import { refuseFile } from '../files/text-file';
import { readYaml } from '../files/yaml-file';
import { checkAcrossSections, type Finding } from './checks';

// Finding a fault's line means a search of the file.
const MOST_LOCATED = 50;

const PATTERN_HINTS: [z.ZodString, string][] = [
  [slugSchema, 'Use up to 40 small letters, digits, "-" and "_"'],
  [colorSchema, "Write a colour like '#2F6FDE'"],
  [countrySchema, 'Write a country code like US'],
  [currencySchema, 'Write a currency code like USD'],
];

const explain: z.core.$ZodErrorMap = issue => {
  if (issue.code === 'invalid_format' && issue.format === 'datetime') {
    return 'Write a time like 2030-01-31T18:00:00Z or 2030-01-31T19:00:00+01:00';
  }
  if (issue.code === 'invalid_format') {
    return PATTERN_HINTS.find(([schema]) =>
      schema.def.checks?.some(check => check === issue.inst),
    )?.[1];
  }
  if (issue.code === 'unrecognized_keys' && issue.inst instanceof z.ZodObject) {
    return `Unknown key; the keys here are ${Object.keys(issue.inst.shape).join(', ')}`;
  }
  if (issue.input === null) {
    return 'Is empty; a value that starts with # needs quotes, and an empty list is []';
  }
  return issue.input === undefined ? 'Is missing' : undefined;
};

const findingsOf = (issue: z.core.$ZodIssue): Finding[] => {
  const { path, message } = issue;
  if (issue.code === 'unrecognized_keys') {
    return issue.keys.map(key => ({ path: [...path, key], message }));
  }
  return issue.code === 'invalid_key'
    ? issue.issues.map(inner => ({ path, message: inner.message }))
    : [issue];
};

/** The configuration as it would be with the file applied. A section that the file leaves out stays. */
export const readConfigFile = async (
  { app: { configSections }, core, env }: AppContext,
  file: string,
): Promise<Config['get']> => {
  const { value, lineOf } = await readYaml(file);
  const { data = {}, error } = z
    .strictObject(
      Object.fromEntries(
        configSections.map(({ name, schema }) => [name, schema]),
      ),
      {
        error: ({ code }) =>
          code === 'invalid_type'
            ? 'Holds no sections, such as "partners:"'
            : undefined,
      },
    )
    .safeParse(value, { error: explain });

  const get: Config['get'] = section =>
    Object.hasOwn(Object(value), section.name)
      ? (data[section.name] as z.output<typeof section.schema>)
      : core.config.get(section);
  const findings =
    error?.issues.flatMap(findingsOf) ?? checkAcrossSections(get, env);
  if (findings.length > 0) {
    throw refuseFile(
      file,
      findings.slice(0, MOST_LOCATED).map(({ path, message }) => ({
        line: lineOf(path),
        message: [z.core.toDotPath(path), message].filter(Boolean).join(': '),
      })),
    );
  }
  return get;
};
