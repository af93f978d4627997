import JSZip from 'jszip';

/** Builds a deflated archive from `{path: text or bytes}`. */
export function createZip(contentByPath) {
  const archive = new JSZip();
  for (const [path, content] of Object.entries(contentByPath)) archive.file(path, content);
  return archive.generateAsync({ type: 'uint8array', compression: 'DEFLATE' });
}
