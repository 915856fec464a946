import { addConvertedUnits, formatGuideText } from "../guide-text";

const US_UNITS = { temperature: "fahrenheit", length: "in", weight: "oz" };

it.each([
  ["Incubate at 31 to 32 °C.", "Incubate at 31 to 32 °C (88 to 90 °F)."],
  ["Hibernate at 4-7 °C.", "Hibernate at 4-7 °C (39-45 °F)."],
  ["Lower nights by 2 to 3 °C.", "Lower nights by 2 to 3 °C (4 to 5 °F)."],
  ["Keep it 5 °C cooler.", "Keep it 5 °C (9 °F) cooler."],
  ["Give 30 cm of soil.", "Give 30 cm (11.8 in) of soil."],
])("converts the figures in: %s", (text, expectedText) => {
  expect(addConvertedUnits(text, US_UNITS)).toBe(expectedText);
});

it("leaves text unchanged for metric units", () => {
  const text = "30 cm of soil at 28 °C.";
  expect(addConvertedUnits(text, { temperature: "celsius", length: "cm", weight: "g" })).toBe(text);
});

it("joins a figure to its unit with a no-break space", () => {
  expect(formatGuideText("At 700 g, give 2 mice and 30 cm of soil.", US_UNITS)).toBe(
    "At 700\u00A0g, give 2 mice and 30\u00A0cm (11.8\u00A0in) of soil.",
  );
});
