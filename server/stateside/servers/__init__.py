"""The list of VPN servers."""
