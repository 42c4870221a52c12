import { hash } from "node:crypto";
import { gzipSync } from "node:zlib";
import { negotiate } from "@fastify/accept-negotiator";
import type { FastifyReply } from "fastify";

// A phone asks every time, with its ETag. Only a shared cache may answer by itself.
const CACHE_CONTROL = "public, max-age=0, s-maxage=5";
// Anything smaller fits one packet as it is.
const MIN_COMPRESSED_BYTES = 1024;
// Under half the time of the default level, for up to a fifth more bytes.
const GZIP_OPTIONS = { level: 3 };
const GZIP_ALLOWANCE = 0.25;

/** Node cuts small buffers from shared slabs, and keeping one would keep its whole slab. */
const detached = (bytes: Buffer) => Buffer.from(new Uint8Array(bytes).buffer);

/** An answer as bytes, ready to be sent any number of times. */
export class StoredReply {
  readonly #json: Buffer;
  readonly #tag: string;
  readonly #etag: string;
  #gzipped: Buffer | undefined;

  constructor(answer: unknown) {
    this.#json = detached(Buffer.from(JSON.stringify(answer)));
    this.#tag = `"${hash("sha1", this.#json, "base64url")}"`;
    // Weak, because the plain and the compressed bytes share it.
    this.#etag = `W/${this.#tag}`;
  }

  /** With room for the compressed copy, which is made when first asked for. */
  get byteSize(): number {
    return Math.ceil(this.#json.length * (1 + GZIP_ALLOWANCE));
  }

  sendAs(reply: FastifyReply): FastifyReply {
    const { "if-none-match": heldTags, "accept-encoding": encodings = "" } =
      reply.request.headers;
    reply
      .header("etag", this.#etag)
      .header("cache-control", CACHE_CONTROL)
      .header("vary", "accept-encoding");
    if (heldTags?.includes(this.#tag)) return reply.code(304).send();

    reply
      .type("application/json; charset=utf-8")
      .header("x-content-type-options", "nosniff");
    if (
      this.#json.length < MIN_COMPRESSED_BYTES ||
      !negotiate(encodings, ["gzip"])
    ) {
      return reply.send(this.#json);
    }
    this.#gzipped ??= detached(gzipSync(this.#json, GZIP_OPTIONS));
    return reply.header("content-encoding", "gzip").send(this.#gzipped);
  }
}
