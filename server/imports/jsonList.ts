import { importLimits } from '@recycling/contract';
import { parse, printParseErrorCode, visit } from 'jsonc-parser';

import { Refusal } from '../refusal';
import { tooManyRows } from './limits';
import { decodeSlices, encodingOf } from './tables/text';

export interface ListedObject {
  line: number;
  read(): Record<string, unknown>;
}

const deepestNesting = 20;
const lenient = { allowTrailingComma: true };

/** Reads a JSON array of objects, as typed by hand: comments and a comma after the last item are no faults. */
export async function readJsonList(bytes: Uint8Array, encoding: string | undefined): Promise<ListedObject[]> {
  let text = '';
  for await (const slice of decodeSlices(bytes, await encodingOf(bytes, encoding))) text += slice.text;

  const objects: ListedObject[] = [];
  let depth = 0;
  let start = { offset: 0, line: 0 };
  const refuse = (line: number, cause: string): never => {
    throw new Refusal('bad_request', `The file cannot be read from line ${line + 1} on: ${cause}.`);
  };
  function meet(what: 'array' | 'object' | 'literal', line: number): void {
    if (depth < 2 && what !== ['array', 'object'][depth]) refuse(line, 'it must be a JSON list such as [{…}, {…}]');
    if (what !== 'literal' && ++depth > deepestNesting) refuse(line, `it nests more than ${deepestNesting} deep`);
  }

  visit(
    text,
    {
      onLiteralValue: (_value, _offset, _length, line) => meet('literal', line),
      onArrayBegin: (_offset, _length, line) => meet('array', line),
      onArrayEnd: () => void (depth -= 1),
      onObjectBegin(offset, _length, line) {
        if (depth === 1) start = { offset, line };
        meet('object', line);
      },
      onObjectEnd(end) {
        if (--depth > 1) return;
        if (objects.length === importLimits.rows) throw tooManyRows();
        const source = text.slice(start.offset, end + 1);
        objects.push({ line: start.line + 1, read: () => parse(source, [], lenient) as Record<string, unknown> });
      },
      onError(code, _offset, _length, line, column) {
        const fault = printParseErrorCode(code).replace(/\B[A-Z]/g, ' $&');
        refuse(line, `it is not JSON (${fault.toLowerCase()} at column ${column + 1})`);
      },
    },
    { ...lenient, allowEmptyContent: true },
  );
  return objects;
}
