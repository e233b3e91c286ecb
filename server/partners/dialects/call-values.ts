import { parse } from 'lossless-json';
import type { RawCall } from '../partner-call';
import type { Field } from './endpoint.config';
import { fillTemplate, placeholdersOf } from './template';

/** Takes a reference such as `query.uid`. A value that is missing is empty. */
export type ValueOf = (reference: string) => string;

const FORM_TYPE = /^application\/x-www-form-urlencoded\b/i;

/** Numbers stay as they were written, since `2.50` is what the partner signed. */
const parseJson = (body: string): unknown => {
  try {
    return parse(body, null, String);
  } catch {
    return {};
  }
};

const valueAt = (json: unknown, path: string): string => {
  const value = path
    .split('.')
    .reduce<unknown>(
      (node, key) =>
        node instanceof Object && Object.hasOwn(node, key)
          ? Reflect.get(node, key)
          : undefined,
      json,
    );
  return value instanceof Object ? '' : String(value ?? '');
};

export const valuesOf = ({ query, headers, body }: RawCall): ValueOf => {
  const params = new URLSearchParams(query);
  const form = new URLSearchParams(
    FORM_TYPE.test(headers['content-type'] ?? '') ? body : '',
  );
  let json: unknown;

  return reference => {
    const dot = reference.indexOf('.');
    const name = reference.slice(dot + 1);
    switch (reference.slice(0, dot)) {
      case 'query':
        return params.get(name) ?? '';
      case 'form':
        return form.get(name) ?? '';
      case 'header':
        return String(headers[name.toLowerCase()] ?? '');
      default:
        json ??= parseJson(body);
        return valueAt(json, name);
    }
  };
};

export const readField = (
  field: Field | undefined,
  valueOf: ValueOf,
): string | undefined => {
  if (!field || typeof field === 'string') {
    return (field && valueOf(field).trim()) || undefined;
  }
  if ('text' in field) {
    return fillTemplate(field.text, valueOf).trim() || undefined;
  }
  const value = readField(field.from, valueOf);
  return value?.startsWith(field.dropPrefix)
    ? value.slice(field.dropPrefix.length)
    : value;
};

export const referencesOf = (field: Field): string[] => {
  if (typeof field === 'string') {
    return [field];
  }
  return 'text' in field ? placeholdersOf(field.text) : [field.from];
};
