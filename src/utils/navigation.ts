import { router } from "expo-router";

/** Goes back, or to the first tab when the screen was opened by a link. */
export function closeScreen(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

export function openGuide(speciesId: string): void {
  router.push({ pathname: "/species/[id]", params: { id: speciesId } });
}
