import { createHash } from "node:crypto";

/** Collects the pictures that the sheets refer to. */
export class Gallery {
  /** By path under the media folder. */
  readonly pictures = new Map<string, string>();

  /** Returns its address. That follows its content, so a cached copy is never stale. */
  add(folder: string, svg: string): string {
    const name = createHash("sha256").update(svg).digest("hex").slice(0, 12);
    const path = `${folder}/${name}.svg`;
    this.pictures.set(path, svg);
    return `/media/${path}`;
  }
}
