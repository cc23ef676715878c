import XmlBuilder from 'fast-xml-builder';

import { replaceUnprintable } from '../../text';

/** An element in the order-preserving format of fast-xml-builder. */
export type XmlNode = Readonly<Record<string, unknown>>;

type Content = string | number | readonly (XmlNode | false | undefined)[];

const builder = new XmlBuilder({
  preserveOrder: true,
  ignoreAttributes: false,
  attributeNamePrefix: '',
  format: true,
  suppressEmptyNode: true,
});

/** `false` and `undefined` in `content` stand for an omitted child. */
export function createXmlNode(
  name: string,
  content: Content = [],
  attributes: Record<string, string | number> = {},
): XmlNode {
  const children =
    typeof content === 'object'
      ? content.filter(Boolean)
      : [{ '#text': replaceUnprintable(String(content)) }];
  return { [name]: children, ':@': attributes };
}

/** Returns one text element for each entry of `fields`. */
export function createXmlFields(fields: Record<string, string | number>): XmlNode[] {
  return Object.entries(fields).map(([name, value]) => createXmlNode(name, value));
}

export function serializeXml(root: XmlNode, doctype?: string): string {
  const lines = ['<?xml version="1.0" encoding="UTF-8"?>', doctype, builder.build([root]).trim()];
  return `${lines.filter(Boolean).join('\n')}\n`;
}
