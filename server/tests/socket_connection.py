"""A blocking Socket.IO client. Unlike socketio.Client, it uses no thread and keeps packet order."""

import websocket
from socketio import packet

# At expiry receive_packet raises websocket.WebSocketTimeoutException.
RECEIVE_TIMEOUT_SECONDS = 20
# Engine.IO packet types.
CLOSE, PING, PONG, MESSAGE = "1", "2", "3", "4"


class SocketConnection:
    def __init__(self, api_url, auth, namespace="/", ssl_context=None):
        self._socket = websocket.create_connection(
            f"{api_url.replace('http', 'ws', 1)}/socket.io/?EIO=4&transport=websocket",
            timeout=RECEIVE_TIMEOUT_SECONDS,
            sslopt={"context": ssl_context},
            http_no_proxy=["*"],
        )
        self._socket.recv()  # The Engine.IO handshake.
        self._socket.send(MESSAGE + packet.Packet(packet.CONNECT, auth, namespace).encode())

    def receive_packet(self):
        """Return the next packet's type name and data, or None for a ping, which is answered."""
        frame = self._socket.recv()
        if frame == CLOSE:
            raise ConnectionResetError("the server closed the transport")
        if frame == PING:
            self._socket.send(PONG)
            return None
        received = packet.Packet(encoded_packet=frame.removeprefix(MESSAGE))
        return packet.packet_names[received.packet_type], received.data

    def wait_for_packet(self):
        return self.receive_packet() or self.receive_packet()

    def has_decrypted_data(self):
        """Whether TLS has buffered data, which a selector does not report."""
        return self._socket.sock.pending() > 0

    def fileno(self):
        return self._socket.fileno()

    def close(self):
        self._socket.shutdown()
