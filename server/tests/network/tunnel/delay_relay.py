"""Delays UDP between one client and a gateway, since test kernels may lack netem.

Run on a test host as `python -m tests.network.tunnel.delay_relay GATEWAY PORT ONE_WAY_DELAY_S`.
"""

import asyncio
import sys

Address = tuple[str, int]


class DelayRelay(asyncio.DatagramProtocol):
    transport: asyncio.DatagramTransport
    client: Address

    def __init__(self, gateway: Address, delay_s: float) -> None:
        self.gateway = gateway
        self.delay_s = delay_s

    def datagram_received(self, data: bytes, source: Address) -> None:
        if source != self.gateway:
            self.client = source
        destination = self.client if source == self.gateway else self.gateway
        asyncio.get_running_loop().call_later(
            self.delay_s, self.transport.sendto, data, destination
        )


async def run_relay(gateway_address: str, port: int, delay_s: float) -> None:
    relay = DelayRelay((gateway_address, port), delay_s)
    loop = asyncio.get_running_loop()
    relay.transport, _ = await loop.create_datagram_endpoint(lambda: relay, ("0.0.0.0", port))
    await loop.create_future()


if __name__ == "__main__":
    asyncio.run(run_relay(sys.argv[1], int(sys.argv[2]), float(sys.argv[3])))
