import { SaxesParser } from 'saxes';

interface Element {
  name: string;
  attributes: Record<string, string>;
  text: string;
}

/** Reads with a strict parser that throws on any fault, and returns a look-up of elements by name. */
export function readXml(bytes: Uint8Array): (name: string) => Element[] {
  const elements: Element[] = [];
  const parser = new SaxesParser();
  parser.on('opentag', ({ name, attributes }) =>
    elements.push({ name, attributes: { ...attributes }, text: '' }),
  );
  parser.on('text', (text) => {
    if (text.trim() !== '') elements[elements.length - 1].text = text;
  });
  parser.write(new TextDecoder().decode(bytes)).close();
  return (name) => elements.filter((element) => element.name === name);
}
