// Serves the exported browser preview (dev/dist) on the port given as the first argument.
import { createServer } from "node:http";
import path from "node:path";

import serveHandler from "serve-handler";

import isolationHeaders from "../preview/isolation-headers.json" with { type: "json" };

createServer((request, response) => {
  response.setHeaders(new Map(Object.entries(isolationHeaders)));
  void serveHandler(request, response, {
    public: path.resolve(import.meta.dirname, "../dist"),
    rewrites: [{ source: "**", destination: "/index.html" }],
  });
}).listen(Number(process.argv[2]), "127.0.0.1");
