import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect, useState } from "react";
import { useForm, useFormState, useWatch, type UseFormReturn } from "react-hook-form";
import { z } from "zod";

import type { EnclosureType, SpeciesGroup } from "@/api/generated-types";
import type { SizeInput } from "@/domain/collection/form-rules";
import {
  findFittingSpecies,
  type EnclosureSize,
  type FinderResult,
  type FitOrder,
} from "@/domain/guides/enclosure-fit";
import { createDimensionRule } from "@/domain/input-rules";
import type { LengthUnit } from "@/domain/units";
import { useUnits } from "@/hooks/settings/use-units";
import { DECIMAL_SEPARATOR } from "@/utils/format-number";

import { useCatalog } from "./use-catalog";
import type { RemoteStatus } from "./use-remote-data";

/** A common terrarium, so that the screen opens with results. */
const INITIAL_SIZES: Record<LengthUnit, SizeInput> = {
  cm: { lengthCm: "90", widthCm: "45", heightCm: "60" },
  in: { lengthCm: "36", widthCm: "18", heightCm: "24" },
};

export type Finder = {
  form: UseFormReturn<SizeInput, unknown, EnclosureSize>;
  unit: LengthUnit;
  setUnit: (unit: LengthUnit) => void;
  type: EnclosureType;
  setType: (type: EnclosureType) => void;
  group: SpeciesGroup | null;
  setGroup: (group: SpeciesGroup | null) => void;
  order: FitOrder;
  setOrder: (order: FitOrder) => void;
  /** Both are null while a dimension is invalid. */
  size: EnclosureSize | null;
  result: FinderResult | null;
  status: RemoteStatus;
  retry: () => void;
};

export function useFinder(): Finder {
  const { summaries, status, retry } = useCatalog();
  const [unit, setUnit] = useState(useUnits().length);
  const [type, setType] = useState<EnclosureType>("terrarium");
  const [group, setGroup] = useState<SpeciesGroup | null>(null);
  const [order, setOrder] = useState<FitOrder>("mostRoom");

  const dimensionRule = createDimensionRule(unit, DECIMAL_SEPARATOR);
  const sizeRule = z.object({ lengthCm: dimensionRule, widthCm: dimensionRule, heightCm: dimensionRule });
  const form = useForm({
    resolver: zodResolver(sizeRule),
    mode: "onChange",
    defaultValues: INITIAL_SIZES[unit],
  });
  const { isDirty } = useFormState({ control: form.control });
  const size = sizeRule.safeParse(useWatch({ control: form.control })).data ?? null;
  const candidates = group ? summaries.filter((species) => species.group === group) : summaries;

  // The limit depends on the unit, so typed numbers are checked again when it changes.
  useEffect(() => void form.trigger(), [form, unit]);

  function changeUnit(nextUnit: LengthUnit): void {
    if (!isDirty) form.reset(INITIAL_SIZES[nextUnit]);
    setUnit(nextUnit);
  }

  return {
    form,
    unit,
    setUnit: changeUnit,
    type,
    setType,
    group,
    setGroup,
    order,
    setOrder,
    size,
    result: size && findFittingSpecies(candidates, { ...size, type }, order),
    status,
    retry,
  };
}
