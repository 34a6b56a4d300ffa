// The Integrated Reasoning calculator. Like the exam's, it applies operators from left to right.

const MAX_DIGIT_COUNT = 12;
const ERROR_DISPLAY = 'Error';

const OPERATIONS = {
  '+': (left, right) => left + right,
  '−': (left, right) => left - right,
  '×': (left, right) => left * right,
  '÷': (left, right) => left / right,
};

/** `mode` tells what `display` holds: a number being typed, a result, or the left operand. */
export const INITIAL_CALCULATOR = { display: '0', mode: 'result', operand: null, operator: null };

function showResult(state, value) {
  if (!Number.isFinite(value)) return { ...INITIAL_CALCULATOR, display: ERROR_DISPLAY };
  // Rounding hides binary representation error, as in 0.1 + 0.2.
  return { ...state, display: String(Number(value.toPrecision(MAX_DIGIT_COUNT))), mode: 'result' };
}

function typeCharacter(state, character) {
  const typed = state.mode === 'typing' ? state.display : '0';
  if (character === '.' && typed.includes('.')) return state;
  if (typed.replace(/\D/g, '').length === MAX_DIGIT_COUNT) return state;
  return { ...state, display: (typed + character).replace(/^(-?)0(?=\d)/, '$1'), mode: 'typing' };
}

function deleteCharacter(state) {
  if (state.mode !== 'typing') return state;
  const remainder = state.display.slice(0, -1);
  return { ...state, display: /\d/.test(remainder) ? remainder : '0' };
}

function toggleSign(state) {
  const { display, mode } = state;
  if (mode !== 'typing') return showResult(state, -Number(display));
  return { ...state, display: display.startsWith('-') ? display.slice(1) : `-${display}` };
}

function applyPendingOperator({ display, operand, operator }) {
  const value = operator ? OPERATIONS[operator](operand, Number(display)) : Number(display);
  return showResult(INITIAL_CALCULATOR, value);
}

function chooseOperator(state, operator) {
  if (state.mode === 'operand') return { ...state, operator };
  const result = applyPendingOperator(state);
  if (result.display === ERROR_DISPLAY) return result;
  return { ...result, mode: 'operand', operand: Number(result.display), operator };
}

export function pressCalculatorKey(state, key) {
  switch (key) {
    case 'C':
      return INITIAL_CALCULATOR;
    case '=':
      return applyPendingOperator(state);
    case '⌫':
      return deleteCharacter(state);
    case '±':
      return toggleSign(state);
    case '√':
      return showResult(state, Math.sqrt(Number(state.display)));
    default:
      return key in OPERATIONS ? chooseOperator(state, key) : typeCharacter(state, key);
  }
}
