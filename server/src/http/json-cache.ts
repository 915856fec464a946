import { hash } from "node:crypto";
import { promisify } from "node:util";
import { gzip } from "node:zlib";
import type { Response } from "express";
import { LRUCache } from "lru-cache";

type BuildBody = () => Promise<unknown>;

/** Sends the body cached under `key`, which must include a version of everything that `buildBody` reads. */
export type SendCachedJson = (response: Response, key: string, buildBody: BuildBody) => Promise<void>;

interface EncodedBody {
  plain: string;
  gzipped: Buffer;
  etag: string;
}

const MAX_CACHE_BYTES = 128_000_000;
const compressWithGzip = promisify(gzip);

async function encodeBody(body: unknown): Promise<EncodedBody> {
  const plain = JSON.stringify(body);
  // The copy releases zlib's 16 kB output buffer, of which a small result is only a view.
  const gzipped = Buffer.from(await compressWithGzip(plain));
  return { plain, gzipped, etag: `W/"${hash("sha256", plain, "base64url")}"` };
}

/** Serializes and compresses each body once. Concurrent misses share one `buildBody` call. */
export function createJsonCache(): SendCachedJson {
  const bodies = new LRUCache<string, EncodedBody, BuildBody>({
    maxSize: MAX_CACHE_BYTES,
    sizeCalculation: ({ plain, gzipped }) => plain.length * 2 + gzipped.length,
    ignoreFetchAbort: true,
    fetchMethod: async (_key, _staleBody, { context: buildBody }) => encodeBody(await buildBody()),
  });

  return async (response, key, buildBody) => {
    const { plain, gzipped, etag } = await bodies.forceFetch(key, { context: buildBody });
    response.type("json").set("ETag", etag).vary("Accept-Encoding");
    if (response.req.acceptsEncodings("gzip")) {
      response.set("Content-Encoding", "gzip").send(gzipped);
    } else {
      response.send(plain);
    }
  };
}
