import { clipName } from "../footage/clipFiles";
import { timeMove } from "../footage/moves";
import { drawThumbnail } from "../footage/thumbnail";
import type { Sample } from "../simulate";
import type { Gallery } from "./gallery";
import { matchColumns } from "./matchRows";

export function highlightRows({ highlights }: Sample, gallery: Gallery) {
  return highlights.map(({ match, title, move, publishedAt }, take) => ({
    title,
    ...matchColumns(match),
    score: `${match.play.score.home}-${match.play.score.away}`,
    thumbnail_url: gallery.add("thumbnails", drawThumbnail(move, match, take)),
    video_url: `/media/clips/${clipName(move)}`,
    duration: timeMove(move).seconds,
    published_at: publishedAt
      .toUTC()
      .startOf("second")
      .toISO({ suppressMilliseconds: true }),
  }));
}
