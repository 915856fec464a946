import type { ActivityPeriod, Habitat } from "@/api/generated-types";

export type Palette = Record<"zenith" | "horizon" | "disc" | "far" | "middle" | "near" | "ink", string>;

type HabitatColors = { sky: Record<ActivityPeriod, string>; land: string; ground: string; ink: string };

const HABITAT_COLORS: Record<Habitat, HabitatColors> = {
  desert: {
    sky: { diurnal: "#F2BE78", crepuscular: "#DB7F68", nocturnal: "#463462" },
    land: "#D2793F",
    ground: "#9A4A2A",
    ink: "#37190F",
  },
  savanna: {
    sky: { diurnal: "#EBCF72", crepuscular: "#E09550", nocturnal: "#333C63" },
    land: "#B08D35",
    ground: "#6E5E24",
    ink: "#2C230C",
  },
  rainforest: {
    sky: { diurnal: "#9BD08F", crepuscular: "#72A98A", nocturnal: "#12424A" },
    land: "#3A9160",
    ground: "#1C5A40",
    ink: "#0B2218",
  },
  temperate_forest: {
    sky: { diurnal: "#B4D5BC", crepuscular: "#B895A0", nocturnal: "#263F55" },
    land: "#668A4A",
    ground: "#3B5730",
    ink: "#182412",
  },
  mountain: {
    sky: { diurnal: "#9FC2E6", crepuscular: "#9487C0", nocturnal: "#262F60" },
    land: "#5F71A3",
    ground: "#3A4670",
    ink: "#161B33",
  },
  wetland: {
    sky: { diurnal: "#92D0D8", crepuscular: "#7C9FC0", nocturnal: "#173B5E" },
    land: "#3792A1",
    ground: "#1E5A68",
    ink: "#0A232C",
  },
};

export const ACCENT_COUNT = 4;

/** Each period has `ACCENT_COUNT` horizon colors, which also tint the disc and the distant land. */
const PERIOD_COLORS: Record<ActivityPeriod, { accents: string[]; disc: string; skyFraction: number }> = {
  diurnal: { accents: ["#FBEFC0", "#FCDDBC", "#E6F2CC", "#DCF0E6"], disc: "#FFFCEA", skyFraction: 0 },
  crepuscular: { accents: ["#FBC57C", "#F8AE8C", "#F9D98C", "#F5B3A8"], disc: "#FFF0C4", skyFraction: 0.2 },
  nocturnal: { accents: ["#86AFC4", "#A395CC", "#7FA6D6", "#CF9FA6"], disc: "#FBF6DC", skyFraction: 0.5 },
};

/** Mixes two `#RRGGBB` colors; a `fraction` of 1 returns `otherColor`. */
function mixColors(color: string, otherColor: string, fraction: number): string {
  const channels = [1, 3, 5].map((offset) => {
    const readChannel = (hex: string): number => parseInt(hex.slice(offset, offset + 2), 16);
    const value = Math.round(readChannel(color) * (1 - fraction) + readChannel(otherColor) * fraction);
    return value.toString(16).padStart(2, "0");
  });
  return `#${channels.join("")}`;
}

export function createPalette(habitat: Habitat, period: ActivityPeriod, accentIndex: number): Palette {
  const { sky, land, ground, ink } = HABITAT_COLORS[habitat];
  const { accents, disc, skyFraction } = PERIOD_COLORS[period];
  const horizon = accents[accentIndex]!;
  return {
    zenith: mixColors(sky[period], horizon, 0.1),
    horizon,
    disc: mixColors(disc, horizon, 0.12),
    far: mixColors(mixColors(horizon, sky[period], 0.25), land, 0.4),
    middle: mixColors(mixColors(horizon, land, 0.8), sky[period], skyFraction),
    near: mixColors(ground, sky[period], skyFraction),
    ink,
  };
}
