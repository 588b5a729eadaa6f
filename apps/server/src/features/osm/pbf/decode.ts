import Pbf from 'pbf';
import { FIELD, MEMBER_TYPES, type ElementType, type OsmRelation, type Tags } from './elements';

/**
 * Nearly all of a national extract is buildings and their corners, so the decoder makes no object
 * for an element until it has seen one of the visitor's `keys` on it.
 */
export interface Visitor {
  keys: ReadonlySet<string>;
  /** Called before each run of elements of one type. */
  entering(type: ElementType): void;
  node(id: number, x: number, y: number, tags: Tags | undefined, tagCount: number): void;
  way(id: number, refs: number[], tags: Tags | undefined): void;
  relation(relation: OsmRelation): void;
}

interface Block {
  pbf: Pbf;
  string: (index: number | undefined) => string;
  tagsOf: (keys: number[], values: number[]) => Tags | undefined;
  toX: (stored: number) => number;
  toY: (stored: number) => number;
}

const NANODEGREES_PER_UNIT = 100;

/** Numbers that are stored as the differences between them. */
function readDeltas(pbf: Pbf): number[] {
  const end = pbf.readVarint() + pbf.pos;
  const values: number[] = [];
  for (let value = 0; pbf.pos < end;) values.push((value += pbf.readSVarint()));
  return values;
}

function readDenseNodes({ pbf, tagsOf, toX, toY }: Block, visitor: Visitor): void {
  const columns: number[][] = [];
  pbf.readMessage((field) => {
    if (field === FIELD.node.denseTags) columns[field] = pbf.readPackedVarint();
    else if (field === FIELD.element.id || field >= FIELD.node.lat)
      columns[field] = readDeltas(pbf);
  });
  const [ids = [], lats = [], lngs = [], pairs = []] = [
    FIELD.element.id,
    FIELD.node.lat,
    FIELD.node.lng,
    FIELD.node.denseTags,
  ].map((field) => columns[field]);
  if (lats.length !== ids.length || lngs.length !== ids.length) throw new RangeError('bad nodes');

  // Each node's keys and values alternate in `pairs`, and end with a zero.
  for (let i = 0, at = 0; i < ids.length; i++, at++) {
    let tags: Tags | undefined;
    let tagCount = 0;
    if (pairs[at]) {
      const [keys, values]: [number[], number[]] = [[], []];
      for (; pairs[at]; at += 2) {
        tagCount = keys.push(pairs[at] ?? 0);
        values.push(pairs[at + 1] ?? 0);
      }
      tags = tagsOf(keys, values);
    }
    visitor.node(ids[i] ?? 0, toX(lngs[i] ?? 0), toY(lats[i] ?? 0), tags, tagCount);
  }
}

function readElement(block: Block, type: ElementType, visitor: Visitor): void {
  const { pbf } = block;
  const [keys, values, roles, types]: [number[], number[], number[], number[]] = [[], [], [], []];
  let refs: number[] = [];
  let [id, x, y] = [0, 0, 0];
  pbf.readMessage((field) => {
    if (field === FIELD.element.id) id = type === 'node' ? pbf.readSVarint() : pbf.readVarint(true);
    else if (field === FIELD.element.keys) pbf.readPackedVarint(keys);
    else if (field === FIELD.element.values) pbf.readPackedVarint(values);
    else if (type === 'way') refs = field === FIELD.way.refs ? readDeltas(pbf) : refs;
    else if (type === 'node' && field === FIELD.node.lat) y = block.toY(pbf.readSVarint());
    else if (type === 'node' && field === FIELD.node.lng) x = block.toX(pbf.readSVarint());
    else if (field === FIELD.relation.roles) pbf.readPackedVarint(roles);
    else if (field === FIELD.relation.refs) refs = readDeltas(pbf);
    else if (field === FIELD.relation.types) pbf.readPackedVarint(types);
  });
  const tags = block.tagsOf(keys, values);
  if (type === 'node') return visitor.node(id, x, y, tags, keys.length);
  if (type === 'way') return visitor.way(id, refs, tags);
  const members = refs.map((ref, i) => ({
    type: MEMBER_TYPES[types[i] ?? 0] ?? 'relation',
    ref,
    role: block.string(roles[i]),
  }));
  visitor.relation({ id, members, tags: tags ?? {} });
}

function openBlock(bytes: Uint8Array, wanted: ReadonlySet<string>): Block & { groups: number[] } {
  const pbf = new Pbf(bytes);
  const [stringsAt, groups]: [number[], number[]] = [[], []];
  let [granularity, latOffset, lngOffset] = [NANODEGREES_PER_UNIT, 0, 0];
  pbf.readFields((field) => {
    if (field === FIELD.block.strings) pbf.readMessage(() => stringsAt.push(pbf.pos));
    else if (field === FIELD.block.group) groups.push(pbf.pos);
    else if (field === FIELD.block.granularity) granularity = pbf.readVarint();
    else if (field === FIELD.block.latOffset) latOffset = pbf.readVarint(true);
    else if (field === FIELD.block.lngOffset) lngOffset = pbf.readVarint(true);
  });

  const table = new Pbf(bytes);
  const strings = new Array<string | undefined>(stringsAt.length);
  const string = (index = -1): string => {
    const position = stringsAt[index];
    if (position === undefined) throw new RangeError('a tag has no text');
    table.pos = position;
    // PostgreSQL cannot store a zero byte.
    return (strings[index] ??= table.readString().replaceAll('\0', ''));
  };
  // Most streets have the very same tags, and share one object.
  const alike = new Map<string, Tags>();
  return {
    pbf,
    groups,
    string,
    tagsOf(keys, values) {
      if (!keys.some((key) => wanted.has(string(key)))) return undefined;
      const signature = `${keys.join()} ${values.join()}`;
      const tags =
        alike.get(signature) ??
        Object.fromEntries(keys.map((key, i) => [string(key), string(values[i])]));
      alike.set(signature, tags);
      return tags;
    },
    toX: (stored) => Math.round((lngOffset + granularity * stored) / NANODEGREES_PER_UNIT),
    toY: (stored) => Math.round((latOffset + granularity * stored) / NANODEGREES_PER_UNIT),
  };
}

/** Visits a block's groups from the last to the first, as the blocks themselves are read. */
export function decodeBlock(bytes: Uint8Array, visitor: Visitor): void {
  const block = openBlock(bytes, visitor.keys);
  for (const position of block.groups.reverse()) {
    block.pbf.pos = position;
    block.pbf.readMessage((field) => {
      if (field > FIELD.group.relation) return;
      const type =
        field < FIELD.group.way ? 'node' : field === FIELD.group.way ? 'way' : 'relation';
      visitor.entering(type);
      if (field === FIELD.group.denseNodes) readDenseNodes(block, visitor);
      else readElement(block, type, visitor);
    });
  }
}
