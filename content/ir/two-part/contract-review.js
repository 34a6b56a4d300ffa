const CONTRACTS = {
  'A $30,000 contract for three years with a new supplier': { value: 30, years: 3, isNew: true },
  'A $40,000 contract for one year with an established supplier': {
    value: 40,
    years: 1,
    isNew: false,
  },
  'A $45,000 contract for three years with an established supplier': {
    value: 45,
    years: 3,
    isNew: false,
  },
  'A $70,000 contract for one year with a new supplier': { value: 70, years: 1, isNew: true },
  'An $80,000 contract for three years with a new supplier': { value: 80, years: 3, isNew: true },
  'A $90,000 contract for one year with an established supplier': {
    value: 90,
    years: 1,
    isNew: false,
  },
};

function listPermittedSigners({ value, years, isNew }) {
  const canManagerSign = value <= 50 && years <= 2;
  const canDirectorSign = !isNew || years <= 2 || value <= 50;
  return [canManagerSign && 'manager', canDirectorSign && 'director'].filter(Boolean);
}

export default {
  difficulty: 1.4,
  intro:
    'At a certain firm, a supply contract is signed by one person: either the purchasing manager or the finance director. Only these rules restrict who may sign.\n\n- The manager may sign only if the contract needs no legal review.\n- A contract needs legal review unless it is both worth at most $50,000 and for at most two years.\n- The director may not sign a contract with a new supplier unless it is worth at most $50,000 or is for at most two years.',
  stem: 'Select the contract that either of the two may sign and the contract that neither may sign.',
  options: Object.keys(CONTRACTS),
  solution:
    'Restate the rules positively. The manager may sign only a contract that is both small and short. The director may sign anything except a contract that is at once large, long and with a new supplier. Four of the options can therefore be signed by the director alone.',
  parts: [
    {
      text: 'Either',
      answer: 'A $40,000 contract for one year with an established supplier',
      reason: 'It is the only one within both limits, so it needs no review.',
    },
    {
      text: 'Neither',
      answer: 'An $80,000 contract for three years with a new supplier',
      reason:
        'It exceeds both limits. Each of the other contracts with a new supplier is within one limit, which is all that the director’s “or” requires.',
    },
  ],
  holds: (either, neither) =>
    listPermittedSigners(CONTRACTS[either]).length === 2 &&
    listPermittedSigners(CONTRACTS[neither]).length === 0,
};
