import { importLimits } from '@recycling/contract';
import { parse, type ParseError, printParseErrorCode, visit } from 'jsonc-parser';

import { tooManyRows } from './limits';
import { decode } from './text';
import { FileError, type Message, message } from './message';

export interface ListedObject {
  line: number;
  read(): Record<string, unknown>;
}

const maxDepth = 20;
const lenient = { allowTrailingComma: true };

export function jsonSyntaxError(text: string, { error, offset }: ParseError): FileError {
  const lines = text.slice(0, offset).split(/\r\n?|\n/);
  const words = printParseErrorCode(error).replace(/\B[A-Z]/g, ' $&');
  const cause = message('notJson', { error: words.toLowerCase(), at: (lines.at(-1)?.length ?? 0) + 1 });
  return new FileError('unreadableFrom', { line: lines.length, cause });
}

/** Reads a JSON array of objects, as typed by hand: comments and trailing commas are allowed. */
export function readJsonList(bytes: Uint8Array, encoding: string | undefined): ListedObject[] {
  const { text } = decode(bytes, encoding);
  const objects: ListedObject[] = [];
  let depth = 0;
  let start = { offset: 0, line: 0 };
  const fail = (line: number, cause: Message): never => {
    throw new FileError('unreadableFrom', { line: line + 1, cause });
  };
  function enter(what: 'array' | 'object' | 'literal', line: number): void {
    if (depth < 2 && what !== ['array', 'object'][depth]) fail(line, message('notJsonList'));
    if (what !== 'literal' && ++depth > maxDepth) fail(line, message('deepJson', { limit: maxDepth }));
  }

  visit(
    text,
    {
      onLiteralValue: (_value, _offset, _length, line) => enter('literal', line),
      onArrayBegin: (_offset, _length, line) => enter('array', line),
      onArrayEnd: () => void (depth -= 1),
      onObjectBegin(offset, _length, line) {
        if (depth === 1) start = { offset, line };
        enter('object', line);
      },
      onObjectEnd(end) {
        if (--depth > 1) return;
        if (objects.length === importLimits.rows) throw tooManyRows();
        const source = text.slice(start.offset, end + 1);
        objects.push({ line: start.line + 1, read: () => parse(source, [], lenient) as Record<string, unknown> });
      },
      onError(error, offset, length) {
        throw jsonSyntaxError(text, { error, offset, length });
      },
    },
    { ...lenient, allowEmptyContent: true },
  );
  return objects;
}
