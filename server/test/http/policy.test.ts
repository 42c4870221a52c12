import { afterAll, expect, test } from "vitest";
import { startTestService } from "../support/service";

const { app, stop } = await startTestService();
afterAll(stop);

test("the policy is one page with no script and no outside resource", async () => {
  const { headers, body } = await app.inject("/policy");
  expect(headers["content-type"]).toBe("text/html; charset=utf-8");
  expect(headers["content-security-policy"]).toContain("default-src 'none'");
  expect(body).toContain("No account and no analytics");
  expect(body).not.toMatch(/<script|https?:|src=|url\(/);
});

test("an app on another origin may frame it", async () => {
  const { headers } = await app.inject("/policy");
  expect(headers["x-frame-options"]).toBeUndefined();
  expect(headers["content-security-policy"]).not.toContain("frame-ancestors");
});

test.each(["light", "dark", ""])(
  "?theme=%s sets the page's theme",
  async (theme) => {
    const { body } = await app.inject(`/policy?theme=${theme}`);
    expect(body).toContain(`<html lang="en" class="${theme}">`);
  },
);
