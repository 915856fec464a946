import { range } from "es-toolkit/math/range";
import type { ReactElement } from "react";

import { Card } from "@/components/ui/card";
import { Skeleton, SkeletonBlock, SkeletonText } from "@/components/ui/skeleton";
import { Column, TabletColumns } from "@/components/ui/stack";
import { TileGrid } from "@/components/ui/stat-tile";

const CARD_COUNT = 4;
const WEATHER_CARD_HEIGHT = 156;

export function GuideFactsSkeleton(): ReactElement {
  return (
    <TileGrid>
      {range(CARD_COUNT).map((index) => (
        <Card key={index}>
          <SkeletonText widths={["40%", "60%", "50%"]} />
        </Card>
      ))}
    </TileGrid>
  );
}

export function GuideSkeleton(): ReactElement {
  return (
    <Skeleton>
      <TabletColumns>
        <Column gap="md">
          {range(CARD_COUNT).map((index) => (
            <Card key={index}>
              <SkeletonText widths={["35%", "100%", "100%", "70%"]} />
            </Card>
          ))}
        </Column>
        <Column gap="xl">
          <SkeletonBlock height={WEATHER_CARD_HEIGHT} />
          <SkeletonText widths={["25%", "100%", "100%", "100%", "60%"]} />
          <SkeletonText widths={["30%", "100%", "100%", "100%", "45%"]} />
        </Column>
      </TabletColumns>
    </Skeleton>
  );
}
