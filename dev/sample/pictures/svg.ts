// Phones draw these too, so they keep to shapes and paths: no text, filter or CSS.

export type Attributes = Record<string, string | number>;

export const WHITE = "#fff";
export const INK = "#161616";

export function element(
  name: string,
  attributes: Attributes,
  ...children: string[]
): string {
  const opening = Object.entries(attributes).reduce(
    (text, [key, value]) => `${text} ${key}="${value}"`,
    name,
  );
  return children.length === 0
    ? `<${opening}/>`
    : `<${opening}>${children.join("")}</${name}>`;
}

export function picture(
  width: number,
  height: number,
  ...children: string[]
): string {
  const xmlns = "http://www.w3.org/2000/svg";
  const viewBox = `0 0 ${width} ${height}`;
  return element("svg", { xmlns, width, height, viewBox }, ...children);
}

export function group(attributes: Attributes, ...children: string[]): string {
  return element("g", attributes, ...children);
}

export function shape(d: string, fill: string, more?: Attributes): string {
  return element("path", { d, fill, ...more });
}

export function line(
  d: string,
  stroke: string,
  width: number,
  more?: Attributes,
): string {
  return shape(d, "none", { stroke, "stroke-width": width, ...more });
}

/** A circle as path data, so that it can be joined to other paths. */
export function disc(x: number, y: number, radius: number): string {
  const half = (across: number) => `a${radius} ${radius} 0 1 1 ${across} 0`;
  return `M${x - radius} ${y}${half(2 * radius)}${half(-2 * radius)}z`;
}
