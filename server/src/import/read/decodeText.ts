import { UnreadableFile } from "./grid";

const utf8 = new TextDecoder("utf-8", { fatal: true });

function decodeUtf8(bytes: Uint8Array): string {
  try {
    return utf8.decode(bytes);
  } catch {
    throw new UnreadableFile(
      "The file's encoding is not UTF-8. Save it as CSV UTF-8 or as .xlsx.",
    );
  }
}

export function decodeText(bytes: Uint8Array): string {
  const text = decodeUtf8(bytes);
  if (!/\S/.test(text)) {
    throw new UnreadableFile("The file is empty. Save or download it again.");
  }
  if (/^\s*<[!?a-z]/i.test(text)) {
    throw new UnreadableFile(
      "The file is a web page (HTML), not a sheet. Download the raw file, or save the table as CSV UTF-8.",
    );
  }
  return text;
}
