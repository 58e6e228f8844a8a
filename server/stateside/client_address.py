"""Determines the client's address. It is used for the current request only, and never stored."""

from ipaddress import IPv4Address, IPv6Address, ip_address, ip_network

from flask import request

from stateside.context import get_settings
from stateside.errors import ApiError, ErrorCode

# An IPv6 subscriber controls at least a network of this size.
IPV6_SUBSCRIBER_PREFIX_LENGTH = 64


def get_client_address() -> IPv4Address | IPv6Address:
    """Follow X-Forwarded-For from the right, for as long as the hop is a trusted proxy."""
    trusted_proxies = get_settings().trusted_proxies
    forwarded_hops = request.headers.get("X-Forwarded-For", "").replace(",", " ").split()
    address = _parse_address(request.remote_addr or "")
    while forwarded_hops and any(address in network for network in trusted_proxies):
        address = _parse_address(forwarded_hops.pop())
    return address


def get_client_network() -> str:
    """Return the addresses that count as one client for a rate limit."""
    address = get_client_address()
    if isinstance(address, IPv4Address):
        return str(address)
    return str(ip_network((address.packed, IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False))


def _parse_address(text: str) -> IPv4Address | IPv6Address:
    try:
        address = ip_address(text)
    except ValueError:
        raise ApiError(ErrorCode.BAD_REQUEST, "X-Forwarded-For must list IP addresses.") from None
    if isinstance(address, IPv6Address) and address.ipv4_mapped:
        return address.ipv4_mapped
    return address
