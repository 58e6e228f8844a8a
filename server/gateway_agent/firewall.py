"""Lets peers reach the API, even where it runs on the gateway itself or on a private address."""

import socket
from ipaddress import ip_address

from pydantic import HttpUrl

from gateway_agent.commands import CommandRunner


def allow_api_addresses(api_url: HttpUrl, run_command: CommandRunner) -> None:
    """Replace the firewall's API sets, in one transaction, with the addresses of `api_url`."""
    host = (api_url.host or "").strip("[]")
    results = socket.getaddrinfo(host, api_url.port, type=socket.SOCK_STREAM)
    addresses = {ip_address(socket_address[0]) for *_, socket_address in results}
    commands = [
        "flush set inet stateside api_ipv4",
        "flush set inet stateside api_ipv6",
        *(
            f"add element inet stateside api_ipv{address.version} {{ {address} . {api_url.port} }}"
            for address in addresses
        ),
    ]
    run_command("nft", "--file", "-", input_text="\n".join(commands) + "\n")
