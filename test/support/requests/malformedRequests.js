// Derives malformed requests from a valid one. Each differs from it in one part.

const BAD_TEXTS = [
  '',
  'a\0b',
  'a\ud800',
  '\u202e😀\u0085',
  '$1 $name $$ :id ? \' " \\ %',
  'a.$1$$@example.com',
  'constructor',
  'FFFFFFFF-FFFF-FFFF-FFFF-FFFFFFFFFFFF',
  'x'.repeat(160),
  'x'.repeat(30_000),
];

const BAD_DATES = [
  '0000-01-01',
  '1000-01-01',
  '2027-02-30',
  '9999-12-31',
  '0000-01-01T00:00:00+23:59',
  '0001-01-01T00:00:00Z',
  '2027-02-30T00:00:00Z',
  '2027-06-30T23:59:60Z',
  '2027-01-01T00:00:00.123456789012Z',
  '9999-12-31T23:59:59Z',
  '9999-12-31T23:59:59-23:59',
  '+275760-09-13T00:00:00.001Z',
];

const BAD_NUMBERS = [
  -1,
  0,
  0.5,
  5e-324,
  2 ** 31 - 1,
  2 ** 31,
  Number.MAX_SAFE_INTEGER,
  1e308,
  -1e308,
];

const OTHER_TYPES = [true, 1, '1', [], [null], [[1]], ['1', '2'], {}, { toString: 1, length: 1e9 }];

const ALL_BAD_VALUES = [...BAD_TEXTS, ...BAD_DATES, ...BAD_NUMBERS, ...OTHER_TYPES];

const BAD_ENCODINGS = ['%', '%00', '%ED%A0%80', '%C0%AF'];

const BAD_IDS = [
  ...BAD_ENCODINGS,
  ...BAD_TEXTS.map((text) => encodeURIComponent(text.toWellFormed().slice(0, 1000))),
];

const BAD_BODIES = [undefined, null, [], '{"a":', '{"__proto__":{"id":1}}'];

const BAD_HEADERS = [
  { 'Content-Type': 'text/plain' },
  { 'Content-Type': 'application/json; charset=utf-16' },
  { 'Content-Type': 'application/json; charset=unknown' },
  { 'Content-Encoding': 'gzip' },
  { Authorization: 'Bearer \xff' },
  { Range: 'bytes=-0' },
  { Range: 'bytes=9-1,a-b' },
  { Range: `bytes=0-${'9'.repeat(30)}` },
];

/** Values of the field's own type pass its type check, so all of those are used, and a sample of the rest. */
function listReplacements(value, random) {
  const sample = [undefined, null, random.pickItem(OTHER_TYPES), random.pickItem(ALL_BAD_VALUES)];
  if (typeof value === 'number') return [...sample, ...BAD_NUMBERS];
  if (typeof value !== 'string') return sample;
  const damagedCopies = [`${value}\0`, `${value}\udc00`];
  return [...sample, ...damagedCopies, ...(/^\d{4}-\d\d-/.test(value) ? BAD_DATES : BAD_TEXTS)];
}

/** Returns copies of `parent`, an object or array, that each have one field replaced at any depth. */
function listFieldMutations(parent, random) {
  if (typeof parent !== 'object' || parent === null) return [];
  return Object.entries(parent).flatMap(([key, value]) =>
    [...listReplacements(value, random), ...listFieldMutations(value, random)].map((replacement) =>
      Array.isArray(parent) ? parent.with(key, replacement) : { ...parent, [key]: replacement },
    ),
  );
}

function listBadQueries(query, random) {
  const rawQueries = Object.entries(query).flatMap(([key, value]) => [
    { ...query, [key]: [value, value] },
    `${key}[a]=1`,
    ...BAD_ENCODINGS.map((encoding) => `${key}=${encoding}`),
  ]);
  return [...rawQueries, ...listFieldMutations(query, random)];
}

/** For a given state of `random`, the list's length and order depend only on the shape of `request`. */
export function listMalformedRequests(request, random) {
  const { endpoint, query = {}, body } = request;
  const ids = endpoint.includes(':id') ? BAD_IDS : [];
  const bodies = endpoint.startsWith('GET')
    ? []
    : [...BAD_BODIES, ...listFieldMutations(body, random)];
  const headerSets = endpoint.includes('/media') ? BAD_HEADERS : [random.pickItem(BAD_HEADERS)];
  return [
    ...ids.map((id) => ({ ...request, id })),
    ...listBadQueries(query, random).map((badQuery) => ({ ...request, query: badQuery })),
    ...bodies.map((badBody) => ({ ...request, body: badBody })),
    ...headerSets.map((headers) => ({ ...request, headers })),
  ];
}
