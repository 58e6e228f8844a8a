"""The address plan inside the tunnel. The files in deploy/gateway/ use the same values."""

from ipaddress import IPv4Address, IPv4Network, IPv6Address, IPv6Network

IPV4_NETWORK = IPv4Network("10.64.0.0/10")
IPV6_NETWORK = IPv6Network("fd53:7473:6964::/96")

UNFILTERED_RESOLVER = "10.64.0.1"
STANDARD_RESOLVER = "10.64.0.2"
FAMILY_RESOLVER = "10.64.0.3"
RESOLVERS = (UNFILTERED_RESOLVER, STANDARD_RESOLVER, FAMILY_RESOLVER)


def derive_ipv6_address(assigned_ip: IPv4Address) -> IPv6Address:
    return IPV6_NETWORK[int(assigned_ip)]


def get_allowed_ips(assigned_ip: IPv4Address) -> frozenset[str]:
    """Return the source addresses that a device may use, in the notation of `wg`."""
    return frozenset({f"{assigned_ip}/32", f"{derive_ipv6_address(assigned_ip)}/128"})
