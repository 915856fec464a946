import { onlineManager, useMutation } from "@tanstack/react-query";

import { getProblemCode } from "@/api/account-api";
import type { Suggestion } from "@/api/generated-types";
import { fetchSuggestions } from "@/api/identify-api";
import { useServices, type Services } from "@/services/services";

/** The server reduces a photo to this size before inference. */
const MAX_UPLOAD_SIZE = 1024;

export type FailureReason = "offline" | "notSetUp" | "busy" | "unreadable" | "unknown";

export type Outcome = { suggestions: Suggestion[] } | { failureReason: FailureReason };

const FAILURE_REASONS: Record<string, FailureReason> = {
  identify_not_set_up: "notSetUp",
  identify_busy: "busy",
  rate_limited: "busy",
  corrupt_photo: "unreadable",
  unsupported_photo: "unreadable",
  photo_too_large: "unreadable",
};

async function requestOutcome({ apiClient, photos }: Services, photoUri: string): Promise<Outcome> {
  if (!onlineManager.isOnline()) return { failureReason: "offline" };
  const jpegUri = await photos.shrinkPhoto(photoUri, MAX_UPLOAD_SIZE).catch(() => null);
  if (!jpegUri) return { failureReason: "unreadable" };
  try {
    return { suggestions: await fetchSuggestions(apiClient, await photos.createFormDataFile(jpegUri)) };
  } catch (error) {
    if (!onlineManager.isOnline()) return { failureReason: "offline" };
    return { failureReason: FAILURE_REASONS[getProblemCode(error) ?? ""] ?? "unknown" };
  }
}

export type Identification = {
  /** Undefined until a photo is taken or picked. */
  photoUri: string | undefined;
  /** Undefined while the request is in progress. It always belongs to `photoUri`. */
  outcome: Outcome | undefined;
  identifyPhoto: (photoUri: string) => void;
  clearPhoto: () => void;
};

/** Holds the latest identification in memory only. */
export function useIdentification(): Identification {
  const services = useServices();
  const { variables, data, mutate, reset } = useMutation({
    mutationFn: (photoUri: string) => requestOutcome(services, photoUri),
    // The default would pause an offline request and upload the photo later without being asked.
    networkMode: "always",
    gcTime: 0,
  });
  return { photoUri: variables, outcome: data, identifyPhoto: mutate, clearPhoto: reset };
}
