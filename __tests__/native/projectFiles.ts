// Reads the native projects' files for the tests in this folder.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { XMLParser } from 'fast-xml-parser';
import { APP_REDIRECT_URL } from '../../protocol/http';

export const ROOT = path.resolve(__dirname, '../..');
export const REDIRECT_SCHEME = APP_REDIRECT_URL.split(':')[0];

export type XmlElement = {
  tag: string;
  attributes: Record<string, string>;
  children: XmlElement[];
  text: string;
};

type ParsedNode = Record<string, unknown>;

const parser = new XMLParser({
  attributeNamePrefix: '',
  ignoreAttributes: false,
  ignoreDeclaration: true,
  parseTagValue: false,
  preserveOrder: true,
});

export const readText = (file: string) => readFileSync(path.resolve(ROOT, file), 'utf8');

function toElement(node: ParsedNode): XmlElement {
  const tag = Object.keys(node).find(key => key !== ':@')!;
  const content = node[tag] as ParsedNode[];
  return {
    tag,
    attributes: (node[':@'] ?? {}) as Record<string, string>,
    children: content.filter(child => !('#text' in child)).map(toElement),
    text: content.map(child => child['#text'] ?? '').join(''),
  };
}

export const parseXml = (xml: string) => toElement(parser.parse(xml, true)[0]);

export const readXml = (file: string) => parseXml(readText(file));

function plistValue({ tag, children, text }: XmlElement): unknown {
  switch (tag) {
    case 'dict':
      return Object.fromEntries(
        children.flatMap((child, index) =>
          child.tag === 'key' ? [[child.text, plistValue(children[index + 1]!)]] : [],
        ),
      );
    case 'array':
      return children.map(plistValue);
    case 'true':
    case 'false':
      return tag === 'true';
    default:
      return text;
  }
}

export const parsePlist = (xml: string) =>
  plistValue(parseXml(xml).children[0]!) as Record<string, unknown>;
