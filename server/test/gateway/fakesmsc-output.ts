const SEGMENT_PATTERN =
  /Got message \d+: <\S+ (\S+) (text|ucs-2|udh (\S+) data) (.*)>$/gm;

function decodeUrlBytes(encoded: string) {
  const byteString = encoded
    .replaceAll('+', ' ')
    .replace(/%(..)/g, (_match, hex) => String.fromCharCode(parseInt(hex, 16)));
  return Buffer.from(byteString, 'latin1');
}

/** Reassembles the segments that fakesmsc has logged, as a handset would. */
export function parseReceivedMessages(log: string) {
  const messages = new Map<
    string,
    { to: string; segments: (Buffer | null)[] }
  >();
  for (const match of log.matchAll(SEGMENT_PATTERN)) {
    const [, to = '', type, header, data = ''] = match;
    const [reference, segmentCount = 1, segmentNumber = 1] = header
      ? decodeUrlBytes(header).subarray(3)
      : [];
    const key = header ? `reference ${reference}` : `offset ${match.index}`;
    const message = messages.get(key) ?? {
      to,
      segments: Array(segmentCount).fill(null),
    };
    message.segments[segmentNumber - 1] =
      type === 'text' ? Buffer.from(data) : decodeUrlBytes(data);
    messages.set(key, message);
  }
  return [...messages.values()].flatMap(({ to, segments }) => {
    if (!segments.every(segment => segment !== null)) {
      return [];
    }
    // fakesmsc logs no coding for a segment. Only UTF-16 text has zero bytes.
    const bytes = Buffer.concat(segments);
    const coding = bytes.includes(0) ? 'ucs2' : 'gsm7';
    const text =
      coding === 'ucs2' ? bytes.swap16().toString('utf16le') : bytes.toString();
    return { to, text, coding, segmentCount: segments.length };
  });
}
