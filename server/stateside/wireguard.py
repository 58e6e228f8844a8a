"""The format of WireGuard keys and the address plan inside the tunnel."""

from base64 import b64decode
from ipaddress import IPv4Address, IPv4Network, IPv6Address, IPv6Network
from typing import Annotated

from pydantic import AfterValidator, StringConstraints

DEVICE_NETWORK = IPv4Network("10.64.0.0/10")
DEVICE_NETWORK_V6 = IPv6Network("fd53:7473:6964::/96")
# Lower addresses are reserved for the gateway and its resolvers.
FIRST_DEVICE_ADDRESS = IPv4Address("10.64.1.0")
LAST_DEVICE_ADDRESS = DEVICE_NETWORK.broadcast_address - 1

# Canonical base64 of 32 bytes. The last character has two unused bits; unless they must be zero,
# one key has four spellings and passes the uniqueness check.
PUBLIC_KEY_PATTERN = r"^[A-Za-z0-9+/]{42}[AEIMQUYcgkosw048]=$"


def _reject_zero_key(key: str) -> str:
    if not any(b64decode(key)):
        raise ValueError("the all-zero key is not a public key")
    return key


PublicKey = Annotated[
    str,
    StringConstraints(strip_whitespace=True, pattern=PUBLIC_KEY_PATTERN),
    AfterValidator(_reject_zero_key),
]


def derive_ipv6_address(address: IPv4Address) -> IPv6Address:
    return DEVICE_NETWORK_V6[int(address)]
