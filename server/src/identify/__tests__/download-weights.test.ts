import { createHash } from "node:crypto";
import { readdir, readFile, writeFile } from "node:fs/promises";
import path from "node:path";
import { describe, expect, it } from "vitest";
import { createTemporaryDirectory } from "../../../test/content-fixtures.ts";
import { startLocalServer } from "../../../test/local-server.ts";
import { downloadWeights } from "../network/download-weights.ts";
import { WEIGHTS_DIRECTORY } from "../network/weights.ts";

const FILES = { "a.npy": "first tensor", "b.npy": "second tensor" };
const checksums = Object.entries(FILES).map(([fileName, content]) => ({
  fileName,
  sha256: createHash("sha256").update(content).digest("hex"),
}));

async function startOrigin(files: Record<string, string>) {
  const baseUrl = await startLocalServer((request, response) => {
    const content = files[path.basename(request.url!)];
    response.writeHead(content ? 200 : 404).end(content);
  });
  const assetDirectory = createTemporaryDirectory();
  return {
    outputDirectory: path.join(assetDirectory, WEIGHTS_DIRECTORY),
    runDownload: () => downloadWeights({ assetDirectory, baseUrl, checksums, fetchUrl: fetch }),
  };
}

describe("downloadWeights", () => {
  it("stores every file", async () => {
    const { outputDirectory, runDownload } = await startOrigin(FILES);
    expect(await runDownload()).toBe(2);
    expect(await readFile(path.join(outputDirectory, "b.npy"), "utf8")).toBe("second tensor");
  });

  it("downloads only the corrupt file on a second run", async () => {
    const { outputDirectory, runDownload } = await startOrigin(FILES);
    await runDownload();
    await writeFile(path.join(outputDirectory, "a.npy"), "first");
    expect(await runDownload()).toBe(1);
    expect(await readFile(path.join(outputDirectory, "a.npy"), "utf8")).toBe("first tensor");
  });

  it("does not store a file whose checksum differs", async () => {
    const { outputDirectory, runDownload } = await startOrigin({ ...FILES, "b.npy": "other bytes" });
    await expect(runDownload()).rejects.toThrow("b.npy does not match its SHA-256 checksum");
    expect(await readdir(outputDirectory)).toEqual(["a.npy"]);
  });

  it("names the file and the status when the origin refuses", async () => {
    const { runDownload } = await startOrigin({});
    await expect(runDownload()).rejects.toThrow(/a\.npy .*status 404/);
  });
});
