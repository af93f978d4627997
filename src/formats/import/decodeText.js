import { AppError } from '../../domain/AppError';

const CHUNK_BYTE_COUNT = 64 * 1024;
const SNIFFED_BYTE_COUNT = 512;
const MAX_CONTROL_BYTE = 0x08;
const MAX_CONTROL_BYTE_SHARE = 0.02;

function startsWith(bytes, signature) {
  return signature.every((byte, index) => bytes[index] === byte);
}

/** Names the reason why `bytes` are not UTF-8 text, if their start shows one. */
function findBinaryErrorCode(bytes, fileName) {
  if (startsWith(bytes, [0xff, 0xfe]) || startsWith(bytes, [0xfe, 0xff])) return 'import/utf-16';
  if (startsWith(bytes, [0xd0, 0xcf, 0x11, 0xe0])) return 'import/spreadsheet';
  if (startsWith(bytes, [0x25, 0x50, 0x44, 0x46])) return 'import/unknown-format';

  const head = bytes.subarray(0, SNIFFED_BYTE_COUNT);
  const controlByteCount = head.filter((byte) => byte <= MAX_CONTROL_BYTE).length;
  if (controlByteCount <= head.length * MAX_CONTROL_BYTE_SHARE) return null;
  // The format has no signature, so only the extension tells.
  if (/\.kmb$/i.test(fileName)) return 'import/kmb';
  const hasAlternatingZeros = [0, 2, 4].every((index) => !head[index] !== !head[index + 1]);
  return hasAlternatingZeros ? 'import/utf-16' : 'import/unknown-format';
}

// Searching for a string is native, whereas a pattern over megabytes would be one long task.
function normalizeLineEnds(fileText) {
  const text = fileText.replaceAll('\r\n', '\n');
  return text.includes('\r') ? text.replace(/\r+\n|\r/g, '\n') : text;
}

/** Decodes UTF-8 and normalizes line ends. Any other encoding is refused, never guessed. */
export async function decodeText(bytes, { fileName, scheduler }) {
  const errorCode = findBinaryErrorCode(bytes, fileName);
  if (errorCode) throw new AppError(errorCode, `${fileName} is not UTF-8 text`);

  const decoder = new TextDecoder('utf-8', { fatal: true });
  let text = '';
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_COUNT) {
    const end = offset + CHUNK_BYTE_COUNT;
    try {
      text += decoder.decode(bytes.subarray(offset, end), { stream: end < bytes.length });
    } catch (cause) {
      throw new AppError('import/not-utf-8', `${fileName} has invalid UTF-8`, { cause });
    }
    await scheduler.yieldIfDue();
  }
  return normalizeLineEnds(text);
}
