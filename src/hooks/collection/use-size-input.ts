import type { EnclosureDimensions } from "@/domain/collection/enclosure-size";
import { createSizeRule, type SizeInput } from "@/domain/collection/form-rules";
import { convertFromCentimeters } from "@/domain/units";
import { useUnits } from "@/hooks/settings/use-units";
import { DECIMAL_SEPARATOR, formatNumberInput } from "@/utils/format-number";

/** Returns the rule and the initial text of the size fields, in the keeper's length unit. */
export function useSizeInput(currentSize?: EnclosureDimensions): {
  sizeRule: ReturnType<typeof createSizeRule>;
  initialSize: SizeInput;
} {
  const { length: unit } = useUnits();
  const formatInput = (centimeters?: number | null): string =>
    centimeters ? formatNumberInput(convertFromCentimeters(centimeters, unit), 1) : "";
  return {
    sizeRule: createSizeRule(unit, DECIMAL_SEPARATOR, currentSize),
    initialSize: {
      lengthCm: formatInput(currentSize?.lengthCm),
      widthCm: formatInput(currentSize?.widthCm),
      heightCm: formatInput(currentSize?.heightCm),
    },
  };
}
