import fc from 'fast-check';

type Tree = Record<string, unknown>;

/** One value of a parsed backup: `key`, in the object or list that `path` leads to. */
interface Place {
  path: string[];
  key: string;
  value: unknown;
}

type Edit = (parent: Tree, key: string) => unknown;

const STRAYS = [null, true, 0, -1, 3, 99, 1.5, 1e308, '', '__proto__', 'constructor', [], {}];

function placesIn(node: unknown, path: string[] = []): Place[] {
  if (typeof node !== 'object' || node === null) return [];
  return Object.entries(node as Tree).flatMap(([key, value]) => [
    { path, key, value },
    ...placesIn(value, [...path, key]),
  ]);
}

const nested = (depth: number): unknown => (depth === 0 ? [] : [nested(depth - 1)]);
const setTo =
  (value: unknown): Edit =>
  (parent, key) =>
    (parent[key] = value);
const remove: Edit = (parent, key) =>
  Array.isArray(parent) ? parent.splice(Number(key), 1) : Reflect.deleteProperty(parent, key);
const repeat: Edit = (parent, key) => Array.isArray(parent) && parent.push(parent[key]);

/** Takes the value of another place of the same name, so that ids repeat and dangle. */
const borrow =
  (places: Place[], choice: number): Edit =>
  (parent, key) => {
    const alike = places.filter((place) => place.key === key);
    parent[key] = alike[choice % alike.length]?.value;
  };

/** The backup with one fault: cut short, newer, a byte changed, or a value wrong, lost or repeated. */
export function mutationsOf(text: string): fc.Arbitrary<Uint8Array> {
  const encode = (json: string) => new TextEncoder().encode(json);
  const bytes = encode(text);
  const places = placesIn(JSON.parse(text));
  const unchanged = JSON.stringify(JSON.parse(text));

  function edited([{ path, key }, edit]: [Place, Edit]) {
    const tree = JSON.parse(text) as Tree;
    const parent = path.reduce((node, step) => node[step] as Tree, tree);
    edit(parent, key);
    return JSON.stringify(tree);
  }
  const edit = fc.oneof(
    { weight: 3, arbitrary: fc.constantFrom<unknown>(...STRAYS).map(setTo) },
    { weight: 2, arbitrary: fc.constantFrom(remove, repeat) },
    fc.nat(60).map(nested).map(setTo),
    fc.nat().map((choice) => borrow(places, choice)),
  );
  const oneValueChanged = fc
    .tuple(fc.constantFrom(...places), edit)
    .map(edited)
    .filter((json) => json !== unchanged);

  const offset = fc.nat(bytes.length - 1);
  const cutShort = offset.map((end) => bytes.slice(0, end));
  const oneByteChanged = fc
    .tuple(offset, fc.nat(255))
    .map(([at, byte]) => bytes.slice().fill(byte, at, at + 1));
  const newer = fc.nat().map((digits) => text.replace(/"version":\d+/, (now) => `${now}${digits}`));

  return fc.noBias(
    fc.oneof(
      { weight: 20, arbitrary: oneValueChanged.map(encode) },
      { weight: 10, arbitrary: cutShort },
      { weight: 10, arbitrary: oneByteChanged },
      newer.map(encode),
    ),
  );
}
