import type { SpeciesSummary } from "@/api/generated-types";

import { normalizeSearchText } from "../search-text";

type IndexEntry = {
  species: SpeciesSummary;
  /** Normalized names with a space on each side, so that word boundaries are plain substrings. */
  names: string[];
  compactNames: string;
};

export type SpeciesSearchIndex = IndexEntry[];

/** Lower is better. */
const MATCH_RANKS = { wholeName: 0, wholeWords: 1, wordStart: 2, allWords: 3, substring: 4 };

/** Returns the index of `summaries`, ordered with the most kept species first. */
export function createSpeciesSearchIndex(summaries: readonly SpeciesSummary[]): SpeciesSearchIndex {
  return summaries
    .map((species) => {
      const names = [species.commonName, species.scientificName, ...species.aliases].map(
        (name) => ` ${normalizeSearchText(name)} `,
      );
      return { species, names, compactNames: names.join("|").replaceAll(" ", "") };
    })
    .sort((first, second) => first.species.keepingRank - second.species.keepingRank);
}

/** Builds the padded forms of the query once, because the returned function runs for every match. */
function createMatchRanker(phrase: string, words: string[]): (entry: IndexEntry) => number {
  const wholePhrase = ` ${phrase} `;
  const phraseStart = ` ${phrase}`;
  const wordStarts = words.map((word) => ` ${word}`);
  return ({ names }) => {
    if (names.includes(wholePhrase)) return MATCH_RANKS.wholeName;
    if (names.some((name) => name.includes(wholePhrase))) return MATCH_RANKS.wholeWords;
    if (names.some((name) => name.includes(phraseStart))) return MATCH_RANKS.wordStart;
    if (names.some((name) => wordStarts.every((start) => name.includes(start)))) return MATCH_RANKS.allWords;
    return MATCH_RANKS.substring;
  };
}

/**
 * Returns the species whose names contain every word of `query`: best match first, then most kept.
 * Spaces inside a name are ignored, so "treefrog" finds "Tree Frog". An empty query returns all species.
 */
export function searchSpecies(index: SpeciesSearchIndex, query: string): SpeciesSummary[] {
  const phrase = normalizeSearchText(query);
  if (phrase === "") return index.map((entry) => entry.species);
  const words = phrase.split(" ");
  const rankMatch = createMatchRanker(phrase, words);
  return index
    .filter((entry) => words.every((word) => entry.compactNames.includes(word)))
    .map((entry) => ({ species: entry.species, rank: rankMatch(entry) }))
    .sort((first, second) => first.rank - second.rank)
    .map((match) => match.species);
}
