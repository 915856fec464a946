import { sum, sumBy } from "es-toolkit";
import { formatPhotoUrl } from "../media/photo-url.ts";
import type { GuideRow, GuideSummary, SourceTypeCount } from "./repository.ts";
import {
  careTopicSchema,
  type SourceType,
  type Species,
  type SpeciesStatistics,
  type SpeciesSummary,
} from "./schemas.ts";

export function serializeSummary(row: GuideRow<GuideSummary>, publicUrl: string): SpeciesSummary {
  return {
    ...row.guide,
    thumbnailUrl: formatPhotoUrl(publicUrl, row.photoId, "thumbnail"),
    updatedAt: row.updatedAt.toISOString(),
  };
}

export function serializeSpecies(row: GuideRow, publicUrl: string): Species {
  return {
    ...row.guide,
    photoUrl: formatPhotoUrl(publicUrl, row.photoId, "full"),
    thumbnailUrl: formatPhotoUrl(publicUrl, row.photoId, "thumbnail"),
    updatedAt: row.updatedAt.toISOString(),
  };
}

function sumBySourceType(counts: SourceTypeCount[]): Record<SourceType, number> {
  const sumType = (type: SourceType): number =>
    sumBy(counts, ({ sourceType, guideCount }) => (sourceType === type ? guideCount : 0));
  return { published: sumType("published"), derived: sumType("derived"), estimate: sumType("estimate") };
}

export function serializeStatistics(counts: SourceTypeCount[]): SpeciesStatistics {
  const sourceTypeCountsByTopic = Object.fromEntries(
    careTopicSchema.options.map((topic) => [
      topic,
      sumBySourceType(counts.filter((count) => count.topic === topic)),
    ]),
  ) as SpeciesStatistics["sourceTypeCountsByTopic"];
  return {
    // Every guide has exactly one source type for each topic.
    guideCount: sum(Object.values(sourceTypeCountsByTopic.temperature)),
    sourceTypeCounts: sumBySourceType(counts),
    sourceTypeCountsByTopic,
  };
}
