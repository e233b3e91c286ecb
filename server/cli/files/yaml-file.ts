import {
  LineCounter,
  isMap,
  isNode,
  isSeq,
  parseDocument,
  visit,
  type Document,
  type ErrorCode,
} from 'yaml';
import { NOT_UNICODE, UNDECODED, readText, refuseFile } from './text-file';

const MAX_MEGABYTES = 2;

const PLAINER: Partial<Record<ErrorCode, string>> = {
  MULTIPLE_DOCS: 'A second document starts here; remove the "---"',
  RESOURCE_EXHAUSTION: 'Nested too deeply',
};
// As in text copied from a web page. YAML does not take it for a space.
const MISPLACED_NO_BREAK_SPACE = /^ *(-|(- )?\w+:)?\u00a0/m;

export interface YamlFile {
  value: unknown;
  /** Where a key or item is, or else the nearest thing around it. */
  lineOf(path: PropertyKey[]): number;
}

const offsetOf = (document: Document, path: PropertyKey[]): number => {
  if (path.length === 0) {
    return 0;
  }
  const around = path.slice(0, -1);
  const parent = document.getIn(around, true);
  const step = String(path.at(-1));
  const node = isMap(parent)
    ? parent.items.find(({ key }) => String(key) === step)?.key
    : isSeq(parent) && parent.items[Number(step)];
  return isNode(node) && node.range
    ? node.range[0]
    : offsetOf(document, around);
};

export const readYaml = async (file: string): Promise<YamlFile> => {
  const text = await readText(file, MAX_MEGABYTES);
  const lineCounter = new LineCounter();
  const document = parseDocument(text, {
    lineCounter,
    merge: true,
    prettyErrors: false,
    logLevel: 'error',
    // The library's own check takes time by the square of the keys.
    uniqueKeys: false,
  });
  const lineAt = (offset: number): number => lineCounter.linePos(offset).line;
  const refuse = (offset: number, message: string): never => {
    throw refuseFile(file, [{ line: lineAt(offset), message }]);
  };

  if (UNDECODED.test(text)) {
    refuse(text.search(UNDECODED), NOT_UNICODE);
  }
  if (MISPLACED_NO_BREAK_SPACE.test(text)) {
    refuse(
      text.search(MISPLACED_NO_BREAK_SPACE),
      'Has a no-break space; type a plain one',
    );
  }
  // The errors after the first are mostly its echoes.
  const [error] = [...document.errors, ...document.warnings];
  if (error) {
    refuse(error.pos[0], PLAINER[error.code] ?? error.message);
  }
  visit(document, {
    Map: (_, { items }) => {
      const seen = new Set<string>();
      const twice = items.find(
        ({ key }) => seen.size === seen.add(String(key)).size,
      )?.key;
      if (isNode(twice)) {
        refuse(twice.range?.[0] ?? 0, `"${twice}" is given twice`);
      }
    },
  });
  try {
    return {
      value: document.toJS(),
      lineOf: path => lineAt(offsetOf(document, path)) || 1,
    };
  } catch (aliasError) {
    return refuse(0, (aliasError as Error).message);
  }
};
