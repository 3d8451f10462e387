import { SaxesParser } from 'saxes';

import { ImportError } from '../ImportError';
import type { Steps } from '../steps';

export interface XmlElement {
  name: string;
  /** The trimmed text of each child that has no children of its own. */
  values: Map<string, string>;
  children: XmlElement[];
}

/** Receives each closed element below the root. Returning true leaves it out of the tree. */
type ElementConsumer = (element: XmlElement, root: XmlElement) => boolean;

const CHUNK_LENGTH = 32_768;

export function listChildren(element: XmlElement, name: string): XmlElement[] {
  return element.children.filter((child) => child.name === name);
}

/** Returns the items of a list such as `<Resources><Resource/></Resources>`. */
export function listItems(element: XmlElement, itemName: string): XmlElement[] {
  return listChildren(element, `${itemName}s`).flatMap((list) => listChildren(list, itemName));
}

/** Parses a document whose root is `rootName`. Entities declared in a DTD are an error. */
export function* parseXml(
  text: string,
  rootName: string,
  consumeElement: ElementConsumer,
): Steps<XmlElement> {
  const parser = new SaxesParser();
  const root: XmlElement = { name: rootName, values: new Map(), children: [] };
  /** The open tags. A tag gets its `element` when its first child closes. */
  const openTags: { name: string; element?: XmlElement }[] = [];
  let content = '';

  parser.on('error', (cause) => {
    throw new ImportError('damagedXml', { lineNumber: parser.line }, { cause });
  });
  parser.on('opentag', ({ name }) => {
    const isRoot = openTags.length === 0;
    if (isRoot && name !== rootName) throw new ImportError('unsupportedFormat');
    openTags.push({ name, element: isRoot ? root : undefined });
    content = '';
  });
  parser.on('text', (part) => (content += part));
  parser.on('cdata', (part) => (content += part));
  parser.on('closetag', ({ name }) => {
    const element = openTags.pop()?.element;
    const parent = openTags.at(-1);
    if (!parent) return;
    parent.element ??= { name: parent.name, values: new Map(), children: [] };
    if (!element) parent.element.values.set(name, content.trim());
    else if (!consumeElement(element, root)) parent.element.children.push(element);
  });

  for (let offset = 0; offset < text.length; offset += CHUNK_LENGTH) {
    yield offset / text.length;
    parser.write(text.slice(offset, offset + CHUNK_LENGTH));
  }
  parser.close();
  return root;
}
