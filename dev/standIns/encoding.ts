import type { FileEncoding } from '../../src/services/storage';

export function toBytes(content: string, encoding: FileEncoding): Uint8Array {
  return encoding === 'utf8'
    ? new TextEncoder().encode(content)
    : Uint8Array.from(atob(content), character => character.charCodeAt(0));
}

export function fromBytes(bytes: Uint8Array, encoding: FileEncoding): string {
  // `ignoreBOM` keeps a byte order mark in the text, as the phone does.
  return encoding === 'utf8'
    ? new TextDecoder('utf-8', { ignoreBOM: true }).decode(bytes)
    : btoa(Array.from(bytes, byte => String.fromCharCode(byte)).join(''));
}
