import { z } from "zod";
import { readBody, type FetchUrl } from "./throttled-fetch.ts";

export interface OriginUrls {
  commonsApi: string;
  inaturalistApi: string;
  inaturalistOpenData: string;
}

export const PUBLIC_ORIGIN_URLS: OriginUrls = {
  commonsApi: "https://commons.wikimedia.org/w/api.php",
  inaturalistApi: "https://api.inaturalist.org/v1",
  inaturalistOpenData: "https://inaturalist-open-data.s3.amazonaws.com",
};

export interface OriginClient {
  urls: OriginUrls;
  fetchUrl: FetchUrl;
}

export type OriginPhoto = { image: Buffer } | { skipReason: string };

/** Licenses that allow commercial use and resizing, as either origin names them: "CC BY-SA 4.0", "cc-by". */
const OPEN_LICENSE_PATTERN = /^(cc0|pd|public domain|cc[ -]by(-sa)?)( |$)/i;
/** Wikimedia serves only a fixed set of thumbnail widths; this is one of them. */
const COMMONS_THUMBNAIL_WIDTH_PX = 1280;
const INATURALIST_EXTENSIONS = ["jpg", "jpeg", "png"];

const commonsImageInfoSchema = z.object({
  thumburl: z.url(),
  extmetadata: z.object({ LicenseShortName: z.object({ value: z.string() }).optional() }),
});
const commonsResponseSchema = z.object({
  query: z.object({ pages: z.array(z.object({ imageinfo: z.array(commonsImageInfoSchema).optional() })) }),
});
const observationsResponseSchema = z.object({
  results: z.array(
    z.object({ photos: z.array(z.object({ url: z.url(), license_code: z.string().nullable() })) }),
  ),
});

async function fetchJson(
  { fetchUrl }: OriginClient,
  url: string,
  query: Record<string, string>,
): Promise<unknown> {
  const body = await readBody(await fetchUrl(`${url}?${new URLSearchParams(query).toString()}`));
  return JSON.parse(body.toString());
}

async function fetchCommonsFile(client: OriginClient, encodedTitle: string): Promise<OriginPhoto> {
  const body = await fetchJson(client, client.urls.commonsApi, {
    action: "query",
    format: "json",
    formatversion: "2",
    redirects: "1",
    titles: decodeURIComponent(encodedTitle),
    prop: "imageinfo",
    iiprop: "url|extmetadata",
    iiurlwidth: String(COMMONS_THUMBNAIL_WIDTH_PX),
  });
  const imageInfo = commonsResponseSchema.parse(body).query.pages[0]?.imageinfo?.[0];
  if (!imageInfo) return { skipReason: "the file no longer exists" };
  const license = imageInfo.extmetadata.LicenseShortName?.value ?? "not stated";
  if (!OPEN_LICENSE_PATTERN.test(license)) return { skipReason: `the license is now "${license}"` };
  return { image: await readBody(await client.fetchUrl(imageInfo.thumburl)) };
}

async function fetchObservationPhoto(client: OriginClient, observationId: string): Promise<OriginPhoto> {
  const idParameter = /^\d+$/.test(observationId) ? "id" : "uuid";
  const body = await fetchJson(client, `${client.urls.inaturalistApi}/observations`, {
    [idParameter]: observationId,
  });
  const [observation] = observationsResponseSchema.parse(body).results;
  if (!observation) return { skipReason: "the observation no longer exists" };
  const photo = observation.photos.find(({ license_code }) => OPEN_LICENSE_PATTERN.test(license_code ?? ""));
  if (!photo) return { skipReason: "the observation has no photo under an open license" };
  return { image: await readBody(await client.fetchUrl(photo.url.replace("/square.", "/large."))) };
}

/** The API has no lookup by photo id. The open data bucket drops a photo whose license is withdrawn. */
async function fetchOpenDataPhoto(client: OriginClient, photoId: string): Promise<OriginPhoto> {
  for (const extension of INATURALIST_EXTENSIONS) {
    const response = await client.fetchUrl(
      `${client.urls.inaturalistOpenData}/photos/${photoId}/large.${extension}`,
    );
    if (response.status !== 404) return { image: await readBody(response) };
    await response.body?.cancel();
  }
  return { skipReason: "the photo is no longer in iNaturalist's open data" };
}

const ORIGINS = [
  [/^https:\/\/commons\.wikimedia\.org\/wiki\/(File:.+)$/, fetchCommonsFile],
  [/^https:\/\/www\.inaturalist\.org\/observations\/([\da-f-]+)$/, fetchObservationPhoto],
  [/^https:\/\/www\.inaturalist\.org\/photos\/(\d+)$/, fetchOpenDataPhoto],
] as const;

/** Fetches the photo that the page at `sourceUrl` shows, unless it is gone or no longer openly licensed. */
export async function fetchOriginPhoto(client: OriginClient, sourceUrl: string): Promise<OriginPhoto> {
  for (const [pattern, fetchPhoto] of ORIGINS) {
    const identifier = pattern.exec(sourceUrl)?.[1];
    if (identifier) return fetchPhoto(client, identifier);
  }
  return { skipReason: `${sourceUrl} is not a Wikimedia Commons or iNaturalist page` };
}
