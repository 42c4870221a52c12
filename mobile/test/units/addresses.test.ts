import { assertSecureAddress, resolveAddress } from "utils/addresses";
import { links } from "utils/links";

jest.mock("expo-router", () => ({}));

describe("the service's address", () => {
  test.each([
    "https://api.example.com",
    "http://localhost:3000",
    "http://127.0.0.1/api",
    "http://[::1]:3000",
  ])("%s is accepted", (address) => {
    expect(() => assertSecureAddress(address)).not.toThrow();
  });

  test.each([
    "",
    "api.example.com",
    "http://api.example.com",
    "http://192.168.1.20:3000",
    "http://localhost.example.com",
    "http://localhost:80@example.com",
  ])("%j is refused", (address) => {
    expect(() => assertSecureAddress(address)).toThrow(
      "needs an https address",
    );
  });
});

test.each([
  ["/media/crest.png", "https://api.example.com/v1/media/crest.png"],
  ["https://cdn.example.com/crest.png", "https://cdn.example.com/crest.png"],
])("a picture at %s is fetched from %s", (address, resolved) => {
  expect(resolveAddress("https://api.example.com/v1/", address)).toBe(resolved);
});

describe("a link", () => {
  test("keeps an odd id inside its own part of the path", () => {
    expect(links.team("../a?b#c")).toBe("/team/..%2Fa%3Fb%23c");
  });

  test.each([
    [{}, "/compare/a/b"],
    [{ right: "s2" }, "/compare/a/b?rightSeason=s2"],
    [{ left: "s1", right: "s2" }, "/compare/a/b?leftSeason=s1&rightSeason=s2"],
  ])("to a comparison in the seasons %j is %s", (seasons, link) => {
    expect(links.comparison("a", "b", seasons)).toBe(link);
  });
});
