import { render, screen } from "@testing-library/react-native";
import { Text } from "react-native";

import { VirtualList } from "../virtual-list";

const createList = (names) => <VirtualList data={names} renderItem={({ item }) => <Text>{item}</Text>} />;

it("ignores the late layout event of a removed row", async () => {
  await render(createList(["Atlas", "Mango", "Nyx"]));
  const { onLayout } = screen.getByText("Nyx").parent.props;
  await screen.rerender(createList(["Atlas"]));
  expect(() => onLayout({ nativeEvent: { layout: { width: 300, height: 40 } } })).not.toThrow();
});
