import { renderHook } from "@testing-library/react-native";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";

import { useLayout } from "../use-layout";

async function getHorizontalMargin(leftInset: number): Promise<number> {
  const insets = { top: 0, right: 0, bottom: 0, left: leftInset };
  const { result } = await renderHook(() => useLayout(), {
    wrapper: ({ children }) => <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>,
  });
  return result.current.horizontalMargin;
}

it("widens the margins by a display cutout at one side", async () => {
  expect(await getHorizontalMargin(59)).toBe((await getHorizontalMargin(0)) + 59);
});
