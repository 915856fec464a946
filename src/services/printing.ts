import { Solway_700Bold } from "@expo-google-fonts/solway/700Bold";
import { SpaceMono_700Bold } from "@expo-google-fonts/space-mono/700Bold";
import { Asset } from "expo-asset";
import { File } from "expo-file-system";
import { printToFileAsync } from "expo-print";

import { PAPER_DIMENSIONS } from "@/domain/printing/paper";
import { createFileName, serializeDocument, type PrintDocument } from "@/domain/printing/print-document";

import { deviceFiles } from "./files";

export type PrintingService = {
  /** Renders `document` to a PDF file and opens the share sheet with it. */
  sharePdf(document: PrintDocument): Promise<void>;
};

export const PRINT_FONT_ASSETS = { title: Solway_700Bold, mono: SpaceMono_700Bold };

const POINTS_PER_MM = 72 / 25.4;

/** The web view that prints on iOS cannot load a local file, so each font is inlined. */
async function readFontDataUrl(assetModule: number): Promise<string> {
  const { localUri } = await Asset.fromModule(assetModule).downloadAsync();
  return `data:font/ttf;base64,${await new File(localUri!).base64()}`;
}

export const devicePrinting: PrintingService = {
  async sharePdf(document) {
    const { widthMm, heightMm } = PAPER_DIMENSIONS[document.paperSize];
    const { uri } = await printToFileAsync({
      html: serializeDocument(document, {
        title: await readFontDataUrl(PRINT_FONT_ASSETS.title),
        mono: await readFontDataUrl(PRINT_FONT_ASSETS.mono),
      }),
      width: Math.round(widthMm * POINTS_PER_MM),
      height: Math.round(heightMm * POINTS_PER_MM),
      // Android's web view would otherwise scale the text by the system font size.
      textZoom: 100,
    });
    await deviceFiles.shareFile(uri, {
      name: createFileName(document.title, "pdf"),
      mimeType: "application/pdf",
    });
  },
};
