import assert from 'node:assert/strict';
import { test } from 'node:test';
import { INITIAL_CALCULATOR, pressCalculatorKey } from './examCalculator.js';

const CASES = [
  ['applies operators from left to right', '2+3×4=', '20'],
  ['hides binary rounding error', '.1+.2=', '0.3'],
  ['uses the last of two operators', '8+÷2=', '4'],
  ['continues from a result', '6×7=−2=', '40'],
  ['starts a new number after a result', '6×7=5', '5'],
  ['takes the root of the second operand alone', '7+9√=', '10'],
  ['changes the sign of the number being typed', '1±2+2=', '-10'],
  ['ignores a second decimal point', '1.2.3', '1.23'],
  ['deletes down to zero', '5±⌫', '0'],
  ['limits a number to twelve digits', '12345678901234', '123456789012'],
  ['reports division by zero', '1÷0=', 'Error'],
  ['recovers from an error', '1÷0=+2+2=', '4'],
];

for (const [behaviour, keys, expected] of CASES) {
  test(`the calculator ${behaviour}`, () => {
    assert.equal([...keys].reduce(pressCalculatorKey, INITIAL_CALCULATOR).display, expected);
  });
}
