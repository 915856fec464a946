import type { Control } from "react-hook-form";

import type { AnimalFormInput, AnimalFormValues } from "@/domain/animals/form-rules";

export type AnimalFormControl = Control<AnimalFormInput, unknown, AnimalFormValues>;
