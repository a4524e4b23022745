function chunk(tag: string, body: Buffer) {
  const head = Buffer.alloc(8, tag);
  head.writeUInt32LE(body.length, 4);
  return Buffer.concat([head, body]);
}

/** A header that claims no audio. Past 44 bytes it is padded with a filler chunk, as on iOS. */
export function emptyHeader(rateHz: number, length: number) {
  const format = Buffer.alloc(16);
  format.writeUInt16LE(1, 0);
  format.writeUInt16LE(1, 2);
  format.writeUInt32LE(rateHz, 4);
  format.writeUInt32LE(rateHz * 2, 8);
  format.writeUInt16LE(2, 12);
  format.writeUInt16LE(16, 14);
  const filler = length > 44 ? [chunk('FLLR', Buffer.alloc(length - 52))] : [];
  const body = [Buffer.from('WAVE'), chunk('fmt ', format), ...filler, chunk('data', Buffer.alloc(0))];
  return chunk('RIFF', Buffer.concat(body));
}
