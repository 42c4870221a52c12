import { hash } from "node:crypto";
import { gzipSync } from "node:zlib";
import { negotiate } from "@fastify/accept-negotiator";
import type { FastifyReply, FastifyRequest } from "fastify";
import { toJson } from "../content/JsonText";

// A phone asks every time, with its ETag. Only a shared cache may answer by itself.
const CACHE_CONTROL = "public, max-age=0, s-maxage=5";
// Anything shorter fits one packet as it is.
const MIN_COMPRESSED_BYTES = 1024;
// Under half the time of the default level, for up to a fifth more bytes.
const GZIP_OPTIONS = { level: 3 };

/** An answer as bytes, ready to be sent any number of times. */
export interface StoredReply {
  body: Buffer;
  isGzipped: boolean;
  etag: string;
}

export function acceptsGzip({ headers }: FastifyRequest): boolean {
  return negotiate(headers["accept-encoding"] ?? "", ["gzip"]) !== null;
}

/** Node cuts small buffers from larger slabs, and keeping one would keep its whole slab. */
function withOwnMemory(bytes: Buffer): Buffer {
  const isSlice = bytes.length < bytes.buffer.byteLength;
  return isSlice ? Buffer.from(new Uint8Array(bytes).buffer) : bytes;
}

export function toStoredReply(answer: unknown, mayGzip: boolean): StoredReply {
  const json = Buffer.from(toJson(answer));
  const isGzipped = mayGzip && json.length >= MIN_COMPRESSED_BYTES;
  return {
    body: withOwnMemory(isGzipped ? gzipSync(json, GZIP_OPTIONS) : json),
    isGzipped,
    // Weak, because the plain and the compressed reply share it.
    etag: `W/"${hash("sha1", json, "base64url")}"`,
  };
}

export function sendStoredReply(
  reply: FastifyReply,
  { body, isGzipped, etag }: StoredReply,
): FastifyReply {
  reply
    .header("etag", etag)
    .header("cache-control", CACHE_CONTROL)
    .header("vary", "accept-encoding");
  if (reply.request.headers["if-none-match"]?.includes(etag)) {
    return reply.code(304).send();
  }
  if (isGzipped) reply.header("content-encoding", "gzip");
  return reply
    .type("application/json; charset=utf-8")
    .header("x-content-type-options", "nosniff")
    .send(body);
}
