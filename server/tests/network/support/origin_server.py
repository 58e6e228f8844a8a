"""A web origin, run on a test host as `python -m tests.network.support.origin_server PORT`.

`GET /` and any UDP datagram to PORT are answered with the sender's address as the origin sees it.
`GET /bytes/<count>` streams that many bytes.
"""

import socket
import sys
import threading
from http import HTTPStatus
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from socketserver import DatagramRequestHandler, UDPServer

CHUNK = bytes(65536)


def encode_address(socket_address: str) -> bytes:
    return socket_address.removeprefix("::ffff:").encode()


class HttpHandler(BaseHTTPRequestHandler):
    def do_GET(self) -> None:
        self.send_response_only(HTTPStatus.OK)
        self.end_headers()
        if not self.path.startswith("/bytes/"):
            self.wfile.write(encode_address(self.client_address[0]))
            return
        byte_count = int(self.path.removeprefix("/bytes/"))
        for offset in range(0, byte_count, len(CHUNK)):
            self.wfile.write(CHUNK[: byte_count - offset])


class UdpHandler(DatagramRequestHandler):
    def handle(self) -> None:
        self.wfile.write(encode_address(self.client_address[0]))


class DualStackHttpServer(ThreadingHTTPServer):
    address_family = socket.AF_INET6


class DualStackUdpServer(UDPServer):
    address_family = socket.AF_INET6


if __name__ == "__main__":
    address = ("::", int(sys.argv[1]))
    http_server = DualStackHttpServer(address, HttpHandler)
    udp_server = DualStackUdpServer(address, UdpHandler)
    threading.Thread(target=udp_server.serve_forever, daemon=True).start()
    http_server.serve_forever()
