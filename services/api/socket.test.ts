/** The reconnection rules, on a mock client. test/acceptance/ uses the real one. */

import { EventEmitter } from "node:events";

import { io } from "socket.io-client";

import { createTestServices } from "@/test/services";

import { openSocket } from "./socket";

jest.mock("socket.io-client", () => ({ io: jest.fn() }));
jest.useFakeTimers();

function openMockSocket() {
  const socket = Object.assign(new EventEmitter(), {
    active: false,
    connect: jest.fn(),
    disconnect: jest.fn(),
  });
  (io as jest.Mock).mockReturnValue(socket);
  const { config, session } = createTestServices();
  const closeSocket = openSocket({ apiUrl: config.apiUrl, session, onMessage: jest.fn() });
  return { socket, closeSocket };
}

it.each([
  ["refused", "connect_error", new Error("service_unavailable")],
  ["closed", "disconnect", "io server disconnect"],
])("reopens a connection that the server %s", (_action, event, argument) => {
  const { socket } = openMockSocket();

  socket.emit(event, argument);
  jest.runOnlyPendingTimers();

  expect(socket.connect).toHaveBeenCalledTimes(1);
});

it("leaves a network failure to the client's own back-off", () => {
  const { socket } = openMockSocket();
  socket.active = true;

  socket.emit("connect_error", new Error("websocket error"));
  jest.runOnlyPendingTimers();

  expect(socket.connect).not.toHaveBeenCalled();
});

it("does not reopen after the app closed it", () => {
  const { socket, closeSocket } = openMockSocket();
  socket.emit("disconnect", "io server disconnect");

  closeSocket();
  jest.runOnlyPendingTimers();

  expect(socket.connect).not.toHaveBeenCalled();
});
