import { importLimits } from '@recycling/contract';
import { parse, printParseErrorCode, visit } from 'jsonc-parser';

import { tooManyRows } from './limits';
import { decode } from './text';
import { BadFile, type Message, message } from './wording/message';

export interface ListedObject {
  line: number;
  read(): Record<string, unknown>;
}

const deepestNesting = 20;
const lenient = { allowTrailingComma: true };

/** Reads a JSON array of objects, as typed by hand: comments and a comma after the last item are no faults. */
export function readJsonList(bytes: Uint8Array, encoding: string | undefined): ListedObject[] {
  const { text } = decode(bytes, encoding);
  const objects: ListedObject[] = [];
  let depth = 0;
  let start = { offset: 0, line: 0 };
  const refuse = (line: number, cause: Message): never => {
    throw new BadFile('unreadableFrom', { line: line + 1, cause });
  };
  function meet(what: 'array' | 'object' | 'literal', line: number): void {
    if (depth < 2 && what !== ['array', 'object'][depth]) refuse(line, message('notJsonList'));
    if (what !== 'literal' && ++depth > deepestNesting) refuse(line, message('deepJson', { limit: deepestNesting }));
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
        refuse(line, message('notJson', { fault: fault.toLowerCase(), at: column + 1 }));
      },
    },
    { ...lenient, allowEmptyContent: true },
  );
  return objects;
}
