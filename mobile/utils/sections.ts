export interface Section<Item> {
  title: string;
  /** Small print under the title. */
  note?: string;
  items: Item[];
}
