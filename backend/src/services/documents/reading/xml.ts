const ENTITIES: Record<string, string> = { amp: '&', lt: '<', gt: '>', quot: '"', apos: "'" };

export function unescapeXml(text: string): string {
  return text.replace(/&(#?)(\w+);/g, (whole, isNumber: string, name: string) =>
    isNumber ? String.fromCodePoint(Number(`0${name}`)) : (ENTITIES[name] ?? whole),
  );
}

export type Attributes = Partial<Record<string, string>>;

/** Of the part of a tag after its name. The values stay escaped. */
export function attributesOf(written: string): Attributes {
  return Object.fromEntries(
    [...written.matchAll(/([\w:-]+)="([^"]*)"/g)].map((match) => match.slice(1)),
  ) as Attributes;
}
