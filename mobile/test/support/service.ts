import axios, { AxiosError, type AxiosAdapter } from "axios";
import { createContentStandIn } from "../../../dev/standIns/content/contentStandIn";

/** A whole path, or a pattern for the path with its query. */
type Address = string | RegExp;

/** The content stand-in, with ways to bend single replies. The latest bend wins. */
export function createService() {
  const standIn = createContentStandIn();
  const usual = standIn.adapter;
  let bends: { address: Address; adapter: AxiosAdapter }[] = [];
  const bend = (address: Address, adapter: AxiosAdapter) =>
    void bends.unshift({ address, adapter });

  const adapter: AxiosAdapter = (config) => {
    const bent = bends.find(({ address }) =>
      typeof address === "string"
        ? address === config.url
        : address.test(axios.getUri({ ...config, baseURL: "" })),
    );
    return (bent?.adapter ?? usual)(config);
  };

  return Object.assign(standIn, {
    adapter,

    /** Changes the usual JSON. */
    edit: (address: Address, change) =>
      bend(address, async (config) => {
        const reply = await usual(config);
        const data = JSON.stringify(change(JSON.parse(reply.data)));
        return { ...reply, data };
      }),

    /** Answers 200 with this text. */
    answerWithText: (address: Address, data: string) =>
      bend(address, async (config) => ({ ...(await usual(config)), data })),

    refuse: (address: Address, status: number) =>
      bend(address, async (config) => {
        const reply = { ...(await usual(config)), status, data: "{}" };
        throw new AxiosError("Refused", undefined, config, undefined, reply);
      }),

    dropConnection: (address: Address) =>
      bend(address, async (config) => {
        throw new AxiosError("Network Error", AxiosError.ERR_NETWORK, config);
      }),

    delay: (address: Address, ms: number) =>
      bend(address, async (config) => {
        const reply = await usual(config);
        await new Promise((resolve) => setTimeout(resolve, ms));
        return reply;
      }),

    recover() {
      standIn.mode = "normal";
      bends = [];
    },

    /** The requests made since this was last called. */
    takeRequests: () => standIn.requests.splice(0),
  });
}

export type Service = ReturnType<typeof createService>;
export const EVERYTHING = /./;
