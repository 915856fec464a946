import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { get } from "es-toolkit/compat";
import { load } from "js-yaml";
import type { z } from "zod";
import { SERVER_DIRECTORY } from "../config.ts";
import { assertNoIssues, type ContentIssue } from "./content-issue.ts";
import {
  familyFileSchema,
  genusFileSchema,
  photoCreditsFileSchema,
  sourcesFileSchema,
  taxaFileSchema,
  type FamilyFile,
  type GenusFile,
  type PhotoCreditsFile,
  type SourcesFile,
  type TaxaFile,
} from "./file-schemas.ts";

export const CONTENT_DIRECTORY = path.join(SERVER_DIRECTORY, "content");
export const PHOTO_CREDITS_FILE = "photo-credits.yaml";

/** The content files, each valid on its own. */
export interface Content {
  classes: TaxaFile;
  sources: SourcesFile;
  photoCredits: PhotoCreditsFile;
  families: (FamilyFile & { file: string })[];
  genera: (GenusFile & { file: string })[];
}

/** Formats `fieldPath`, with a species' id in place of its index: `python-regius.uvb.zone`. */
function formatFieldPath(document: unknown, fieldPath: PropertyKey[]): string {
  const speciesId: unknown = fieldPath[0] === "species" && get(document, [...fieldPath.slice(0, 2), "id"]);
  return (typeof speciesId === "string" ? [speciesId, ...fieldPath.slice(2)] : fieldPath).join(".");
}

/** Reads and validates every content file. Throws an `OperatorError` that lists all schema errors. */
export function readContent(contentDirectory: string): Content {
  const issues: ContentIssue[] = [];

  function parseFile<Output>(file: string, schema: z.ZodType<Output>): Output | undefined {
    let document: unknown;
    try {
      document = load(readFileSync(path.join(contentDirectory, file), "utf8"));
    } catch (error) {
      issues.push({ file, field: "", rule: "syntax", message: (error as Error).message });
      return undefined;
    }
    const result = schema.safeParse(document);
    for (const { path: fieldPath, message } of result.error?.issues ?? []) {
      issues.push({ file, field: formatFieldPath(document, fieldPath), rule: "schema", message });
    }
    return result.data;
  }

  function parseDirectory<Output>(
    directory: string,
    schema: z.ZodType<Output>,
  ): (Output & { file: string })[] {
    return readdirSync(path.join(contentDirectory, directory))
      .filter((fileName) => !fileName.startsWith("."))
      .flatMap((fileName) => {
        const file = `${directory}/${fileName}`;
        const data = parseFile(file, schema);
        return data ? [{ ...data, file }] : [];
      });
  }

  const content = {
    classes: parseFile("taxa.yaml", taxaFileSchema) ?? [],
    sources: parseFile("sources.yaml", sourcesFileSchema) ?? {},
    photoCredits: parseFile(PHOTO_CREDITS_FILE, photoCreditsFileSchema) ?? {},
    families: parseDirectory("families", familyFileSchema),
    genera: parseDirectory("species", genusFileSchema),
  };
  assertNoIssues(issues);
  return content;
}
