import { AxiosError } from "axios";
import { exceedsOfflineMaxAge, pairRemotes, toRemote } from "utils/remote";
import { HOUR } from "../support/clock";

describe("a copy of some content", () => {
  test.each`
    hours | status  | online   | shown    | problem
    ${25} | ${null} | ${true}  | ${true}  | ${null}
    ${24} | ${null} | ${false} | ${true}  | ${"offline"}
    ${25} | ${null} | ${false} | ${false} | ${"offline"}
    ${24} | ${503}  | ${true}  | ${true}  | ${"unreachable"}
    ${25} | ${503}  | ${true}  | ${false} | ${"unreachable"}
    ${1}  | ${503}  | ${false} | ${true}  | ${"offline"}
    ${1}  | ${404}  | ${true}  | ${false} | ${"gone"}
    ${1}  | ${400}  | ${true}  | ${false} | ${"gone"}
  `(
    "$hours h old, error $status, online $online: shown $shown, problem $problem",
    ({ hours, status, online, shown, problem }) => {
      const query = {
        data: "copy",
        dataUpdatedAt: Date.now() - hours * HOUR,
        error: status && new AxiosError("", "", undefined, null, { status }),
      };
      const isExpired = exceedsOfflineMaxAge(query.dataUpdatedAt);
      expect(toRemote(query, { online, isExpired })).toMatchObject({
        data: shown ? "copy" : undefined,
        problem,
      });
    },
  );
});

describe("two replies shown together", () => {
  const alder = { data: "Alder", problem: null, fetchedAt: 200 };
  const birch = { data: "Birch", problem: null, fetchedAt: 100 };

  test("are as old as the older one", () => {
    expect(pairRemotes(alder, birch)).toMatchObject({
      data: { left: "Alder", right: "Birch" },
      fetchedAt: 100,
    });
  });

  test("wait for each other", () => {
    expect(pairRemotes(alder, { problem: null }).data).toBeUndefined();
  });

  test("are gone if either is, since no retry can help", () => {
    const [gone, failed] = [{ problem: "gone" }, { problem: "unreachable" }];
    expect(pairRemotes(gone, failed).problem).toBe("gone");
    expect(pairRemotes(failed, gone).problem).toBe("gone");
  });
});
