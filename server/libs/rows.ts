import pg from 'pg';

const { INT8, DATE, TIMESTAMPTZ } = pg.types.builtins;

/** From `2027-01-07 22:00:00.12+00`, since every connection is set to UTC. Going through a Date slows every list. */
const toIsoText = (text: string): string => {
  const milliseconds = text.slice(20, -3).padEnd(3, '0').slice(0, 3);
  return `${text.slice(0, 10)}T${text.slice(11, 19)}.${milliseconds}Z`;
};

export const columnTypes = new pg.TypeOverrides();
columnTypes.setTypeParser(INT8, Number);
columnTypes.setTypeParser(DATE, String);
columnTypes.setTypeParser(TIMESTAMPTZ, toIsoText);

interface Shape {
  keys: string[];
  blank: Record<string, unknown>;
}

// Copying a statement's blank row is faster than adding its keys one by one.
const shapes = new Map<string, Shape>();

const learnShape = (text: string, fields: pg.FieldDef[]): Shape => {
  const keys = fields.map(({ name }) =>
    name.replace(/_([a-z])/g, (_, letter: string) => letter.toUpperCase()),
  );
  const shape = {
    keys,
    blank: Object.fromEntries(keys.map(key => [key, null])),
  };
  shapes.set(text, shape);
  return shape;
};

/** The rows of the statement `text`, with camelCase keys. */
export const toRows = <Row>(
  text: string,
  { fields, rows }: pg.QueryArrayResult<unknown[]>,
): Row[] => {
  const { keys, blank } = shapes.get(text) ?? learnShape(text, fields);
  return rows.map(values => {
    const row = { ...blank };
    keys.forEach((key, column) => (row[key] = values[column]));
    return row as Row;
  });
};
