import { expect, test } from 'vitest';

import { readInputLine } from './inputLine';

const parseCommand = (text: string, confirmOnScan = false) => readInputLine(text, confirmOnScan).command;

test.for(['123', ' 123\t', ']Q1123', 'đQ1123', '\u0002123\u0003', '\ufeff123', '{"scanned": "]Q1123"}'])(
  '%j is a scan of 123',
  (text) => {
    expect(parseCommand(text)).toEqual({ scanned: '123' });
    expect(parseCommand(text, true)).toEqual({ deposited: '123' });
  },
);

test('a wrapped scan is only checked, whatever it says', () => {
  const scanned = '{"deposited":"123","weightGrams":nan}';
  expect(parseCommand(JSON.stringify({ scanned }))).toEqual({ scanned });
});

test.for(['nan', '-nan', 'NaN', 'inf', '-Infinity', '', '1e999', '"ERR"', 'true', '{}', 'null'])(
  'a weight of %j is left out, and the bag still counts',
  (weight) => {
    expect(parseCommand(`{"deposited": "1", "weightGrams": ${weight}}`)).toEqual({ deposited: '1', weightGrams: null });
    expect(parseCommand(`{"weightGrams":${weight} , "deposited": "1"}`)).toEqual({ deposited: '1', weightGrams: null });
  },
);

test.for([
  ['', 'scanned: must not be empty'],
  ['{"deposited": "1"', 'JSON object'],
  ['{}', 'exactly one of'],
  ['{"deposited": "1", "scanned": "1"}', 'exactly one of'],
  ['{"deposited": 12345678901234567890123456789012}', 'deposited: '],
  ['{"status": "tired"}', 'status: '],
])('%j is refused, naming %j', ([text, cause]) => {
  expect(parseCommand(text)).toEqual({ error: 'bad_request', message: expect.stringContaining(cause) });
});

test.for(['"category": "wood"', '"category": 3', '"ref": []', '"ref": null', `"ref": "${'x'.repeat(101)}"`])(
  'a bag with %s still counts',
  (field) => {
    expect(readInputLine(`{"deposited": "1", ${field}}`, false)).toEqual({ command: { deposited: '1' } });
  },
);

test.for(['nan', '140', '"low"', 'null'])('a battery of %s is left out of its status', (battery) => {
  const line = `{"status": "online", "batteryPercent": ${battery}, "firmware": "1.2"}`;
  expect(parseCommand(line)).toEqual({ status: 'online', firmware: '1.2' });
});

test('an error keeps the ref', () => {
  expect(readInputLine('{"status": "tired", "ref": 7}', false).ref).toBe(7);
});

test('a line may have 4,096 characters', () => {
  expect(parseCommand('1'.repeat(4096))).toHaveProperty('scanned');
  expect(parseCommand('1'.repeat(4097))).toMatchObject({ error: 'too_large' });
});
