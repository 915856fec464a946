import { Asset } from "expo-asset";
import { useRef, type ReactElement } from "react";
import { createRoot } from "react-dom/client";
import { Modal, StyleSheet, useWindowDimensions } from "react-native";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Row } from "@/components/ui/stack";
import { Text } from "@/components/ui/text";
import { SPACING } from "@/constants/theme";
import { PAPER_DIMENSIONS } from "@/domain/printing/paper";
import { serializeDocument, type PrintDocument } from "@/domain/printing/print-document";
import { PRINT_FONT_ASSETS, type PrintingService } from "@/services/printing";

const PIXELS_PER_MM = 96 / 25.4;
const HORIZONTAL_INSET = 2 * SPACING.lg + 2;

type PrintPreviewProps = { document: PrintDocument; onClose: () => void };

function PrintPreview({ document, onClose }: PrintPreviewProps): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const { widthMm, heightMm } = PAPER_DIMENSIONS[document.paperSize];
  const zoom = Math.min(1, (useWindowDimensions().width - HORIZONTAL_INSET) / (widthMm * PIXELS_PER_MM));
  const screenStyles = `@media screen {
    html { background: #8B8B83; overflow-x: hidden; }
    body { zoom: ${zoom}; margin: auto; }
    .page { min-height: ${heightMm}mm; margin-bottom: 6mm; background: white; }
  }`;
  const source = serializeDocument(
    { ...document, styles: document.styles + screenStyles },
    {
      title: Asset.fromModule(PRINT_FONT_ASSETS.title).uri,
      mono: Asset.fromModule(PRINT_FONT_ASSETS.mono).uri,
    },
  );
  return (
    <Modal aria-label="Print preview" onRequestClose={onClose}>
      <Card style={styles.panel}>
        <Text variant="caption">On a phone, the share sheet opens with this document as a PDF.</Text>
        <iframe ref={frameRef} title="Printed document" srcDoc={source} style={{ flex: 1, border: 0 }} />
        <Row isSpread wraps>
          <Button variant="secondary" label="Close" onPress={onClose} />
          <Button label="Print or save as PDF" onPress={() => frameRef.current?.contentWindow?.print()} />
        </Row>
      </Card>
    </Modal>
  );
}

const styles = StyleSheet.create({ panel: { flex: 1, borderRadius: 0 } });

/** A browser cannot write a PDF itself, so this shows the pages and offers its print dialog. */
export const previewPrinting: PrintingService = {
  sharePdf: (printDocument) =>
    new Promise((resolve) => {
      const root = createRoot(document.createElement("div"));
      function closePreview(): void {
        root.unmount();
        resolve();
      }
      root.render(<PrintPreview document={printDocument} onClose={closePreview} />);
    }),
};
