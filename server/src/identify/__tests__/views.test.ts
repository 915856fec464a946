import { describe, expect, it } from "vitest";
import { findAnimalRegion } from "../network/attention.ts";
import { createView } from "../network/image.ts";

describe("findAnimalRegion", () => {
  it("covers the cell that holds the attention", () => {
    const attention = { width: 2, height: 2, weights: Float32Array.of(0, 0, 1, 0) };
    expect(findAnimalRegion(attention, { width: 90, height: 50 })).toEqual({
      left: 1,
      width: 43,
      top: 25,
      height: 25,
    });
  });

  it("is not empty for a one-pixel image", () => {
    const attention = { width: 2, height: 2, weights: Float32Array.of(0, 0, 0, 1) };
    expect(findAnimalRegion(attention, { width: 1, height: 1 })).toEqual({
      left: 0,
      width: 1,
      top: 0,
      height: 1,
    });
  });
});

describe("createView", () => {
  it("mirrors the region, not the image around it", async () => {
    const image = { pixels: Uint8Array.of(0, 0, 0, 100, 100, 100, 200, 200, 200), width: 3, height: 1 };
    const { pixels } = await createView(
      image,
      { left: 0, top: 0, width: 2, height: 1 },
      { isMirrored: true },
    );
    expect(pixels.at(0)).toBeGreaterThan(90);
    expect(pixels.at(-1)).toBe(0);
  });

  it("bounds the aspect ratio of a panorama", async () => {
    const image = { pixels: new Uint8Array(1000 * 3), width: 1000, height: 1 };
    const view = await createView(image, { left: 0, top: 0, width: 1000, height: 1 });
    expect(view).toMatchObject({ width: 520, height: 173 });
  });
});
