import { randomBytes } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { crc32, deflateSync } from 'node:zlib';

const PNG_SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');

export function readPngSize(pngBase64: string) {
  const png = Buffer.from(pngBase64, 'base64');
  return { width: png.readUInt32BE(16), height: png.readUInt32BE(20) };
}

/** Writes an uncompressed PNG of random pixels, three bytes each. */
export function writeNoisePng(filePath: string, width: number, height: number) {
  const bitDepthAndColorType = Buffer.from([8, 2, 0, 0, 0]);
  const scanlines = Array.from({ length: height }, () => [
    Buffer.from([0]),
    randomBytes(width * 3),
  ]).flat();
  return writeFile(filePath, [
    PNG_SIGNATURE,
    encodeChunk(
      'IHDR',
      encodeUint32(width),
      encodeUint32(height),
      bitDepthAndColorType,
    ),
    encodeChunk('IDAT', deflateSync(Buffer.concat(scanlines), { level: 0 })),
    encodeChunk('IEND'),
  ]);
}

function encodeChunk(type: string, ...parts: Buffer[]) {
  const body = Buffer.concat([Buffer.from(type), ...parts]);
  return Buffer.concat([
    encodeUint32(body.length - type.length),
    body,
    encodeUint32(crc32(body)),
  ]);
}

function encodeUint32(value: number) {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
}
