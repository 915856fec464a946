import type { PrintDocument } from "@/domain/printing/print-document";
import type { PrintingService } from "@/services/printing";

export type TestPrinting = PrintingService & { sharedDocuments: PrintDocument[] };

export function createTestPrinting(): TestPrinting {
  const sharedDocuments: PrintDocument[] = [];
  return { sharedDocuments, sharePdf: async (document) => void sharedDocuments.push(document) };
}

/** Returns the text of each page of `document`, with its tags removed and its entities still escaped. */
export function getPageTexts(document: PrintDocument): string[] {
  return document.pages.map(({ markup }) => markup.replace(/(\s|<[^>]*>)+/g, " ").trim());
}
