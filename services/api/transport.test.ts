import { once } from "node:events";
import { createServer } from "node:http";

import { sendRequest } from "./transport";

let server;

beforeEach(async () => {
  server = createServer((_request, response) => response.writeHead(204).end());
  await once(server.listen(0, "127.0.0.1"), "listening");
});

afterEach(() => {
  server.close();
});

it("opens a new connection for each request, so that none outlives a route change", async () => {
  const request = new Request(`http://127.0.0.1:${server.address().port}/`);
  const onConnection = jest.fn();
  server.on("connection", onConnection);

  for (let index = 0; index < 5; index += 1) await sendRequest(nodeFetch, request);

  expect(onConnection).toHaveBeenCalledTimes(5);
});
