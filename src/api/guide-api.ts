import type { AxiosInstance } from "axios";

import type { Species, SpeciesStatistics, SpeciesSummary, Taxon, Weather } from "./generated-types";

/** The platform's HTTP cache revalidates this response with its ETag. */
export async function fetchSpeciesSummaries(client: AxiosInstance): Promise<SpeciesSummary[]> {
  return (await client.get<SpeciesSummary[]>("/species/summaries")).data;
}

/** The server counts each request without `prefetch` as a view. */
export async function fetchSpecies(
  client: AxiosInstance,
  speciesId: string,
  params?: { prefetch: true },
): Promise<Species> {
  return (await client.get<Species>(`/species/${encodeURIComponent(speciesId)}`, { params })).data;
}

export async function fetchSpeciesStatistics(client: AxiosInstance): Promise<SpeciesStatistics> {
  return (await client.get<SpeciesStatistics>("/species/statistics")).data;
}

export async function fetchTaxa(client: AxiosInstance): Promise<Taxon[]> {
  return (await client.get<Taxon[]>("/taxa")).data;
}

export async function fetchWeather(client: AxiosInstance, lat: number, lon: number): Promise<Weather> {
  return (await client.get<Weather>("/weather", { params: { lat, lon } })).data;
}
