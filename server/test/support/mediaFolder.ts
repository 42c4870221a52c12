import { mkdir, mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";

export const SECRET = "not for fans";

/** A media folder with one clip, and a secret both beside it and hidden inside it. */
export async function createMediaFolder() {
  const parent = await mkdtemp(join(tmpdir(), "centrespot-media-"));
  const path = join(parent, "media");
  await mkdir(join(path, "clips"), { recursive: true });
  await writeFile(join(path, "clips", "Köln goal.mp4"), "0123456789");
  await writeFile(join(path, ".env"), SECRET);
  await writeFile(join(parent, "secret.txt"), SECRET);
  return { path, remove: () => rm(parent, { recursive: true }) };
}
