import type { ReactElement } from "react";
import Svg, { G, Path, Text as SvgText } from "react-native-svg";

import type { EnclosureType } from "@/api/generated-types";
import { ACCENT_COLORS, FONT_FAMILIES } from "@/constants/theme";
import type { EnclosureSize } from "@/domain/guides/enclosure-fit";
import { useColors } from "@/hooks/ui/use-theme";

const CANVAS = { width: 320, height: 140 };
const DRAWING_AREA = { width: 180, height: 108 };
/** The width of the enclosure is drawn receding, at these fractions of its true length. */
const DEPTH_PROJECTION = { x: 0.5, y: 0.35 };
const SUBSTRATE_COLOR = "#C9A265";
const WATER_HEIGHT_FRACTIONS: Record<EnclosureType, number> = {
  terrarium: 0,
  paludarium: 0.26,
  aquaterrarium: 0.62,
};

type EnclosureDiagramProps = {
  size: EnclosureSize;
  type: EnclosureType;
  labels: Record<keyof EnclosureSize, string>;
};

/** Draws the enclosure to scale. */
export function EnclosureDiagram({ size, type, labels }: EnclosureDiagramProps): ReactElement {
  const colors = useColors();
  const scale = Math.min(
    DRAWING_AREA.width / (size.lengthCm + size.widthCm * DEPTH_PROJECTION.x),
    DRAWING_AREA.height / (size.heightCm + size.widthCm * DEPTH_PROJECTION.y),
  );
  const length = size.lengthCm * scale;
  const height = size.heightCm * scale;
  const depthX = size.widthCm * DEPTH_PROJECTION.x * scale;
  const depthY = size.widthCm * DEPTH_PROJECTION.y * scale;

  // The origin is the bottom left corner of the front pane.
  const origin = `translate(${(CANVAS.width - length - depthX) / 2} ${(DRAWING_AREA.height + height + depthY) / 2 + 6})`;
  const createPanesPath = (level: number): string =>
    `M0 0H${length}l${depthX} ${-depthY}v${-level}l${-depthX} ${depthY}H0Z`;
  const bankHeight = height * Math.max(0.2, WATER_HEIGHT_FRACTIONS[type] + 0.1);
  const bankPath = `M${length * 0.35} 0C${length * 0.65} 0 ${length * 0.7} ${-bankHeight} ${length} ${-bankHeight}l${depthX} ${-depthY}V${-depthY}L${length} 0Z`;

  return (
    <Svg aria-hidden width="100%" height={CANVAS.height} viewBox={`0 0 ${CANVAS.width} ${CANVAS.height}`}>
      <G transform={origin}>
        <Path d={createPanesPath(height)} fill={ACCENT_COLORS.water} opacity={0.2} />
        <Path d={createPanesPath(height * WATER_HEIGHT_FRACTIONS[type])} fill={ACCENT_COLORS.water} />
        <Path d={createPanesPath(height * 0.1)} fill={SUBSTRATE_COLOR} />
        <Path d={bankPath} fill={SUBSTRATE_COLOR} />
        <G stroke={colors.text} strokeWidth={1.75} strokeLinejoin="round">
          <Path
            d={`M0 ${-height}l${depthX} ${-depthY}h${length}l${-depthX} ${depthY}Z`}
            fill={colors.surfaceInset}
          />
          <Path d={`${createPanesPath(height)}M${length} 0V${-height}`} fill="none" />
        </G>
        <G fill={colors.textSecondary} fontFamily={FONT_FAMILIES.mono} fontSize={12}>
          <SvgText x={length / 2} y={18} textAnchor="middle">
            {labels.lengthCm}
          </SvgText>
          <SvgText x={length + depthX / 2 + 14} y={12 - depthY / 2}>
            {labels.widthCm}
          </SvgText>
          <SvgText x={-8} y={4 - height / 2} textAnchor="end">
            {labels.heightCm}
          </SvgText>
        </G>
      </G>
    </Svg>
  );
}
