/// <reference lib="dom" />
import type { Locator, Page } from "@playwright/test";
import type { Cast } from "./cast";
import type { Screen } from "./screens";

type Name = string | RegExp;

export const PHONE_SIZE = { width: 390, height: 844 };

/** The app as a fan handles it. Screens lower in the stack stay mounted, so only what shows is found. */
export class Phone {
  readonly page: Page;

  constructor(page: Page) {
    this.page = page;
  }

  button(name: Name, within: Page | Locator = this.page) {
    return within.getByRole("button", { name, exact: true });
  }

  tab(name: string) {
    return this.page.getByRole("tab", { name, exact: true });
  }

  option(name: string) {
    return this.page.getByRole("radio", { name, exact: true });
  }

  field(name: string) {
    return this.page.getByRole("textbox", { name, exact: true });
  }

  heading(name: Name) {
    return this.page.getByRole("heading", { name, exact: true });
  }

  dialog(name: string) {
    return this.page.getByRole("dialog", { name, exact: true });
  }

  /** A pair of bars, a chart or a bold number, by what it reads out. */
  figure(name: Name) {
    return this.page.getByRole("img", { name, exact: true });
  }

  text(text: Name) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  section(title: string) {
    return this.heading(title).locator("../..");
  }

  contentOf({ content }: Screen) {
    const found =
      typeof content === "string"
        ? this.page.locator(content)
        : this.page.getByLabel(content);
    return found.filter({ visible: true }).first();
  }

  /** A first launch, as far as VS. */
  async start() {
    await this.page.goto("/");
    await this.button("Start").click();
    await this.field("Left team").waitFor();
  }

  /** A first launch, from a screen's link. */
  async open(screen: Screen, cast: Cast) {
    const link = screen.link(cast);
    await (link === "/" ? this.start() : this.page.goto(link));
    if (screen.segment) await this.tab(screen.segment).click();
    await this.contentOf(screen).waitFor();
  }

  async search(field: string, query: string) {
    await this.field(field).fill(query);
    await this.button(`Search ${field.toLowerCase()}`).click();
  }

  async pickTeams(left: string, right: string) {
    for (const [side, team] of Object.entries({ Left: left, Right: right })) {
      await this.search(`${side} team`, team);
      await this.page
        .getByRole("group", { name: `${side} slot` })
        .getByRole("button", { name: `${team},` })
        .first()
        .click();
    }
  }

  async back() {
    await this.button("Back").click();
  }
}
