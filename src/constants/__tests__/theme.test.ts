import { ACCENT_COLORS, COLORS, ON_ACCENT_COLOR } from "../theme";

const WCAG_AA_CONTRAST = 4.5;

function getRelativeLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...colors) {
  const luminances = colors.map(getRelativeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TOKEN_PAIRS = [
  ...["text", "textSecondary", "primary", "warning", "danger", "info"].flatMap((foreground) =>
    ["background", "surface", "surfaceInset"].map((background) => [foreground, background]),
  ),
  ...["primary", "warning", "danger"].flatMap((tone) => [
    [tone, `${tone}Container`],
    ["text", `${tone}Container`],
  ]),
  ["onPrimary", "primary"],
];

describe.each(["light", "dark"])("%s scheme", (scheme) => {
  it.each(TOKEN_PAIRS)("gives %s on %s AA contrast", (foreground, background) => {
    expect(getContrastRatio(COLORS[scheme][foreground], COLORS[scheme][background])).toBeGreaterThanOrEqual(
      WCAG_AA_CONTRAST,
    );
  });
});

it.each(Object.entries(ACCENT_COLORS))("gives the symbol on the %s disc AA contrast", (_accent, color) => {
  expect(getContrastRatio(ON_ACCENT_COLOR, color)).toBeGreaterThanOrEqual(WCAG_AA_CONTRAST);
});
