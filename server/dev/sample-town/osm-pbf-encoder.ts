// Field numbers are those of fileformat.proto and osmformat.proto:
// https://wiki.openstreetmap.org/wiki/PBF_Format
import { deflateSync } from 'node:zlib';
import { PbfWriter } from 'pbf';
import type { Bounds } from '../../src/modules/regions/region.types.ts';
import type {
  OsmElement,
  OsmRelation,
  OsmTags,
} from '../../src/region-import/osm/osm.types.ts';

const ELEMENTS_PER_BLOCK = 8000;
const ELEMENT_TYPES = ['node', 'way', 'relation'] as const;
const GROUP_FIELDS = { node: 1, way: 3, relation: 4 };

/** Maps each string of a block to its index. */
type StringTable = Map<string, number>;

/** Encodes `elements` by type, each type in the given order. `bounds` goes into the header. */
export function encodeOsmPbf(elements: OsmElement[], bounds?: Bounds): Buffer {
  const blocks = [encodeFileBlock('OSMHeader', encodeHeader(bounds))];
  for (const type of ELEMENT_TYPES) {
    const group = elements.filter(element => element.type === type);
    for (let start = 0; start < group.length; start += ELEMENTS_PER_BLOCK) {
      blocks.push(
        encodeFileBlock(
          'OSMData',
          encodeElements(group.slice(start, start + ELEMENTS_PER_BLOCK)),
        ),
      );
    }
  }
  return Buffer.concat(blocks);
}

function encodeFileBlock(type: string, content: Uint8Array): Buffer {
  const blob = new PbfWriter();
  blob.writeVarintField(2, content.length);
  blob.writeBytesField(3, deflateSync(content));
  const blobBytes = blob.finish();

  const header = new PbfWriter();
  header.writeStringField(1, type);
  header.writeVarintField(3, blobBytes.length);
  const headerBytes = header.finish();

  const headerLength = Buffer.alloc(4);
  headerLength.writeUInt32BE(headerBytes.length);
  return Buffer.concat([headerLength, headerBytes, blobBytes]);
}

function encodeHeader(bounds?: Bounds): Uint8Array {
  const writer = new PbfWriter();
  if (bounds) {
    writer.writeMessage(1, writeBounds, bounds);
  }
  writer.writeStringField(4, 'OsmSchema-V0.6');
  return writer.finish();
}

function writeBounds(
  { west, east, north, south }: Bounds,
  writer: PbfWriter,
): void {
  [west, east, north, south].forEach((degrees, index) =>
    writer.writeSVarintField(index + 1, Math.round(degrees * 1e9)),
  );
}

function encodeElements(elements: OsmElement[]): Uint8Array {
  const strings: StringTable = new Map([['', 0]]);
  const group = new PbfWriter();
  for (const element of elements) {
    group.writeMessage(
      GROUP_FIELDS[element.type],
      () => writeElement(group, strings, element),
      element,
    );
  }

  const stringTable = new PbfWriter();
  for (const text of strings.keys()) {
    stringTable.writeStringField(1, text);
  }

  const block = new PbfWriter();
  block.writeBytesField(1, stringTable.finish());
  block.writeBytesField(2, group.finish());
  return block.finish();
}

function writeElement(
  writer: PbfWriter,
  strings: StringTable,
  element: OsmElement,
): void {
  if (element.type === 'node') {
    writer.writeSVarintField(1, element.id);
    writer.writeSVarintField(8, Math.round(element.lat * 1e7));
    writer.writeSVarintField(9, Math.round(element.lon * 1e7));
  } else if (element.type === 'way') {
    writer.writeVarintField(1, element.id);
    writer.writePackedSVarint(8, encodeDeltas(element.refs));
  } else {
    writer.writeVarintField(1, element.id);
    writeMembers(writer, strings, element);
  }
  writeTags(writer, strings, element.tags ?? {});
}

function writeMembers(
  writer: PbfWriter,
  strings: StringTable,
  { members }: OsmRelation,
): void {
  writer.writePackedVarint(
    8,
    members.map(({ role }) => internString(strings, role)),
  );
  writer.writePackedSVarint(9, encodeDeltas(members.map(({ ref }) => ref)));
  writer.writePackedVarint(
    10,
    members.map(({ type }) => ELEMENT_TYPES.indexOf(type)),
  );
}

function writeTags(
  writer: PbfWriter,
  strings: StringTable,
  tags: OsmTags,
): void {
  const keys = Object.keys(tags).filter(key => tags[key] !== undefined);
  writer.writePackedVarint(
    2,
    keys.map(key => internString(strings, key)),
  );
  writer.writePackedVarint(
    3,
    keys.map(key => internString(strings, tags[key]!)),
  );
}

function internString(strings: StringTable, text: string): number {
  const index = strings.get(text) ?? strings.size;
  strings.set(text, index);
  return index;
}

function encodeDeltas(values: number[]): number[] {
  return values.map((value, index) => value - (values[index - 1] ?? 0));
}
