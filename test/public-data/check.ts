import { existsSync } from "node:fs";
import { join } from "node:path";
import { checkEditorialSheets } from "./editorialSheets";
import { checkOpenfootballFiles } from "./openfootballFiles";
import { checkOpenfootballSeasons } from "./openfootballSeasons";

const [folder] = process.argv.slice(2);
if (!folder || !existsSync(join(folder, "published-tables.csv"))) {
  console.error(
    "Usage: npm run check:data -- FOLDER, where FOLDER holds published-tables.csv.",
  );
  process.exit(1);
}

checkEditorialSheets(folder);
checkOpenfootballSeasons(folder);
checkOpenfootballFiles(folder);
