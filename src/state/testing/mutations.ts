import fc from 'fast-check';

type Tree = Record<string, unknown>;
type Place = [parent: Tree, key: string];

const STRAY_VALUES = [
  null,
  true,
  0,
  -1,
  2,
  99,
  1.5,
  1e308,
  '',
  'x',
  '__proto__',
  'constructor',
  [],
  {},
];
const NEST = 'nest here';

function placesIn(node: unknown): Place[] {
  if (typeof node !== 'object' || node === null) return [];
  return Object.entries(node).flatMap(([key, child]): Place[] => [
    [node as Tree, key],
    ...placesIn(child),
  ]);
}

/** Each changes a parsed backup at one place. `other` is another place, and `n` any number. */
const EDITS: ((place: Place, other: Place, n: number) => unknown)[] = [
  ([parent, key], _, n) => (parent[key] = STRAY_VALUES[n % STRAY_VALUES.length]),
  ([parent, key], _, n) => (parent[key] = n % 12),
  ([parent, key]) => (parent[key] = NEST),
  ([parent, key], [from, name]) => (parent[key] = JSON.parse(JSON.stringify(from[name]))),
  ([parent, key]) =>
    Array.isArray(parent) ? parent.splice(Number(key), 1) : Reflect.deleteProperty(parent, key),
  ([parent, key]) => (Array.isArray(parent) ? parent.push(parent[key]) : (parent.version = 2)),
];

/** The backup with one fault: cut short, a byte changed, or a value wrong, lost, repeated or nested. */
export function mutationsOf(text: string): fc.Arbitrary<Uint8Array> {
  const encode = (json: string) => new TextEncoder().encode(json);
  const bytes = encode(text);

  function edited([edit, first, second]: [(typeof EDITS)[number], number, number]) {
    const tree = JSON.parse(text) as Tree;
    const places = placesIn(tree);
    const place = places[first % places.length] as Place;
    // From a place of the same name, so that ids repeat and dangle and plays trade parts.
    const alike = places.filter(([, key]) => key === place[1]);
    edit(place, alike[second % alike.length] as Place, second);
    const depth = 1 + (second % 60);
    return encode(JSON.stringify(tree).replace(`"${NEST}"`, '['.repeat(depth) + ']'.repeat(depth)));
  }

  const offset = fc.nat(bytes.length - 1);
  return fc.noBias(
    fc.oneof(
      offset.map((end) => bytes.slice(0, end)),
      fc.tuple(offset, fc.nat(255)).map(([at, byte]) => bytes.slice().fill(byte, at, at + 1)),
      { weight: 4, arbitrary: fc.tuple(fc.constantFrom(...EDITS), fc.nat(), fc.nat()).map(edited) },
    ),
  );
}
