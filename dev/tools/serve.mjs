import { createServer } from "node:http";
import { fileURLToPath } from "node:url";
import serveFiles from "serve-handler";

/** Serves a built app on loopback, on a free port. Resolves to `{ url, close }`. */
export function serve(folder = new URL("../dist", import.meta.url)) {
  const options = {
    public: fileURLToPath(folder),
    etag: true,
    rewrites: [{ source: "**", destination: "/index.html" }]
  };
  const server = createServer((request, response) => serveFiles(request, response, options));
  return new Promise((resolve) => {
    server.listen(0, "127.0.0.1", () => {
      resolve({
        url: `http://127.0.0.1:${server.address().port}`,
        close: () => server.close().closeAllConnections()
      });
    });
  });
}
