import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { promisify } from 'node:util';
import { deflate } from 'node:zlib';
import Pbf from 'pbf';
import {
  FIELD,
  MEMBER_TYPES,
  REQUIRED_FEATURES,
  type OsmNode,
  type OsmRelation,
  type OsmWay,
  type Tags,
} from './elements';

const ELEMENTS_PER_BLOCK = 8000;

/** Each in ascending order of id. */
export interface Elements {
  nodes: Iterable<OsmNode>;
  ways: Iterable<OsmWay>;
  relations: Iterable<OsmRelation>;
}

type Intern = (text: string) => number;
type GroupWriter<T> = (elements: T[], pbf: Pbf, intern: Intern) => void;

const deltas = (values: number[]): number[] => values.map((v, i) => v - (values[i - 1] ?? 0));

function message(write: (pbf: Pbf) => void): Uint8Array {
  const pbf = new Pbf();
  write(pbf);
  return pbf.finish();
}

const nest = (pbf: Pbf, field: number, write: () => void): void => pbf.writeMessage(field, write);

function writeIdAndTags(pbf: Pbf, { id, tags }: { id: number; tags: Tags }, intern: Intern): void {
  pbf.writeVarintField(FIELD.element.id, id);
  pbf.writePackedVarint(FIELD.element.keys, Object.keys(tags).map(intern));
  pbf.writePackedVarint(
    FIELD.element.values,
    Object.values(tags).map((value = '') => intern(value)),
  );
}

const writeNodes: GroupWriter<OsmNode> = (nodes, pbf, intern) => {
  const pairs: number[] = [];
  for (const { tags } of nodes) {
    for (const key in tags) pairs.push(intern(key), intern(tags[key] ?? ''));
    pairs.push(0);
  }
  nest(pbf, FIELD.group.denseNodes, () => {
    pbf.writePackedSVarint(FIELD.element.id, deltas(nodes.map(({ id }) => id)));
    pbf.writePackedSVarint(FIELD.node.lat, deltas(nodes.map(({ y }) => y)));
    pbf.writePackedSVarint(FIELD.node.lng, deltas(nodes.map(({ x }) => x)));
    pbf.writePackedVarint(FIELD.node.denseTags, pairs);
  });
};

const writeWays: GroupWriter<OsmWay> = (ways, pbf, intern) => {
  for (const way of ways) {
    nest(pbf, FIELD.group.way, () => {
      writeIdAndTags(pbf, way, intern);
      pbf.writePackedSVarint(FIELD.way.refs, deltas(way.refs));
    });
  }
};

const writeRelations: GroupWriter<OsmRelation> = (relations, pbf, intern) => {
  for (const { members, ...relation } of relations) {
    nest(pbf, FIELD.group.relation, () => {
      writeIdAndTags(pbf, relation, intern);
      pbf.writePackedVarint(
        FIELD.relation.roles,
        members.map(({ role }) => intern(role)),
      );
      pbf.writePackedSVarint(FIELD.relation.refs, deltas(members.map(({ ref }) => ref)));
      pbf.writePackedVarint(
        FIELD.relation.types,
        members.map(({ type }) => MEMBER_TYPES.indexOf(type)),
      );
    });
  }
};

function dataBlock<T>(elements: T[], writeGroup: GroupWriter<T>): Uint8Array {
  // The first string is never used: a zero ends a node's tags.
  const strings = new Map<string, number>();
  const intern: Intern = (text) => strings.get(text) ?? strings.set(text, strings.size + 1).size;
  const group = message((pbf) => writeGroup(elements, pbf, intern));
  return message((pbf) => {
    nest(pbf, FIELD.block.strings, () => {
      for (const text of ['', ...strings.keys()]) pbf.writeStringField(1, text);
    });
    pbf.writeBytesField(FIELD.block.group, group);
  });
}

async function frame(type: string, block: Uint8Array): Promise<Buffer> {
  const packed = await promisify(deflate)(block, { level: 1 });
  const blob = message((pbf) => {
    pbf.writeVarintField(FIELD.blob.rawSize, block.length);
    pbf.writeBytesField(FIELD.blob.zlib, packed);
  });
  const header = message((pbf) => {
    pbf.writeStringField(FIELD.blobHeader.type, type);
    pbf.writeVarintField(FIELD.blobHeader.size, blob.length);
  });
  const length = Buffer.alloc(4);
  length.writeUInt32BE(header.length);
  return Buffer.concat([length, header, blob]);
}

async function* frames<T>(elements: Iterable<T>, write: GroupWriter<T>): AsyncGenerator<Buffer> {
  const batch: T[] = [];
  for (const element of elements) {
    if (batch.push(element) === ELEMENTS_PER_BLOCK) {
      yield frame('OSMData', dataBlock(batch.splice(0), write));
    }
  }
  if (batch.length > 0) yield frame('OSMData', dataBlock(batch, write));
}

export async function writePbf(path: string, { nodes, ways, relations }: Elements): Promise<void> {
  const header = message((pbf) => {
    for (const name of REQUIRED_FEATURES) pbf.writeStringField(FIELD.header.requiredFeature, name);
    pbf.writeStringField(FIELD.header.optionalFeature, 'Sort.Type_then_ID');
  });
  await pipeline(async function* () {
    yield frame('OSMHeader', header);
    yield* frames(nodes, writeNodes);
    yield* frames(ways, writeWays);
    yield* frames(relations, writeRelations);
  }, createWriteStream(path));
}
