import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { SpeciesThumbnail } from "@/components/guides/species-image";
import { PickerSheet, type PickerOption } from "@/components/ui/form/picker-sheet";
import { searchSpecies } from "@/domain/guides/species-search";
import { useCatalog } from "@/hooks/guides/use-catalog";

const THUMBNAIL_SIZE = 40;

/** A species without a guide has a name and a null id. No species has an empty name too. */
export type SpeciesSelection = { speciesId: string | null; speciesName: string };

type SpeciesPickerSheetProps = {
  selection: SpeciesSelection;
  onSelect: (selection: SpeciesSelection) => void;
  onClose: () => void;
};

/** Searches the species list that is cached on the device, and accepts any typed name. */
export function SpeciesPickerSheet({ selection, onSelect, onClose }: SpeciesPickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const { searchIndex } = useCatalog();
  const [query, setQuery] = useState("");
  const typedName = query.trim();

  const options = searchSpecies(searchIndex, query).map((species): PickerOption => ({
    key: species.id,
    title: species.commonName,
    subtitle: species.scientificName,
    isSubtitleItalic: true,
    leading: <SpeciesThumbnail species={species} size={THUMBNAIL_SIZE} />,
    isSelected: species.id === selection.speciesId,
    onSelect: () => onSelect({ speciesId: species.id, speciesName: species.commonName }),
  }));
  const optionWithoutGuide = {
    key: "without-guide",
    leading: <SpeciesThumbnail species={undefined} size={THUMBNAIL_SIZE} />,
    onSelect: () => onSelect({ speciesId: null, speciesName: typedName }),
  };
  if (typedName !== "") {
    options.push({
      ...optionWithoutGuide,
      title: t("animals.speciesPicker.useName", { name: typedName }),
      subtitle: t("animals.speciesPicker.noGuide"),
    });
  } else if (selection.speciesId !== null || selection.speciesName !== "") {
    options.unshift({ ...optionWithoutGuide, title: t("animals.speciesPicker.none") });
  }

  return (
    <PickerSheet
      title={t("animals.form.species")}
      options={options}
      emptyMessage={t("animals.speciesPicker.unavailable")}
      search={{
        placeholder: t("animals.speciesPicker.search"),
        value: query,
        onChangeText: setQuery,
        autoFocus: true,
      }}
      onClose={onClose}
    />
  );
}
