import { router } from "expo-router";

/** Goes back, or to the first tab when the screen was opened by a link. */
export function closeScreen(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

/** Closes the current screen and shows the Collection tab. */
export function openCollection(): void {
  closeScreen();
  router.navigate("/collection");
}

export function openGuide(speciesId: string): void {
  router.push({ pathname: "/species/[id]", params: { id: speciesId } });
}
