export function listChildren(element) {
  const children = [];
  for (let node = element?.firstChild; node; node = node.nextSibling) {
    if (node.nodeType === node.ELEMENT_NODE) children.push(node);
  }
  return children;
}

/** Only direct children count: a search of descendants also finds an author's or a style's name. */
export function findChild(element, localName) {
  for (let node = element?.firstChild; node; node = node.nextSibling) {
    if (node.localName === localName) return node;
  }
  return null;
}

export function getChildText(element, localName) {
  return findChild(element, localName)?.textContent ?? '';
}
