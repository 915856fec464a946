import { createAnimalRecordDocument } from "@/domain/printing/animal-record-document";
import { useCollectionStore } from "@/hooks/database/use-collection-store";
import { useCatalog } from "@/hooks/guides/use-catalog";
import { useMeasurementFormat } from "@/hooks/settings/use-measurement-format";
import { useServices } from "@/services/services";
import { readAnimalRecord } from "@/state/animals/animal-record";
import { getToday } from "@/state/database/store-clock";
import { getSetting } from "@/state/settings";

import { useDocumentExport } from "./use-document-export";

/** Returns a function that shares the one-page record of the animal as a PDF. */
export function useShareAnimalRecord(animalId: string): () => void {
  const store = useCollectionStore();
  const { printing } = useServices();
  const { speciesById } = useCatalog();
  const { formatWeight } = useMeasurementFormat();
  const { runExport } = useDocumentExport();

  return () =>
    runExport(() => {
      const record = readAnimalRecord(store, animalId);
      return printing.sharePdf(
        createAnimalRecordDocument(record, {
          scientificName: speciesById.get(record.animal.speciesId ?? "")?.scientificName,
          formatWeight,
          paperSize: getSetting("paperSize"),
          today: getToday(store),
        }),
      );
    });
}
