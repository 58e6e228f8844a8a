"""Describes an address from local data only."""

from ipaddress import IPv4Address, IPv6Address

from stateside.context import get_clients
from stateside.network.schemas import NetworkInfo
from stateside.servers.service import find_server_by_exit_address


def describe_address(address: IPv4Address | IPv6Address) -> NetworkInfo:
    server = find_server_by_exit_address(address)
    location = server or get_clients().geoip.locate_address(address)
    return NetworkInfo(
        ip_address=address,
        city=location.city,
        country=location.country,
        isp=location.isp,
        server_id=server.id if server else None,
    )
