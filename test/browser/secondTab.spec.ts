import { expect } from "@playwright/test";
import { Phone } from "../support/Phone";
import { test } from "./support/fixtures";

test("a second tab says why it waits, and carries on when the first closes", async ({
  context,
  page,
  phone,
}) => {
  await phone.start();
  await phone.search("Left team", "bayern");
  await expect(phone.button("Search again for bayern")).toBeVisible();

  const second = new Phone(await context.newPage());
  await second.page.goto("/");
  await expect(second.text("Centrespot is open in another tab")).toBeVisible();

  await page.close();
  await expect(second.button("Search again for bayern")).toBeVisible();
});
