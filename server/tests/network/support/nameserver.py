"""The test network's only name server: nsd with a signed root zone that holds every name."""

from pathlib import Path

from tests.network.support.namespace import Namespace

# In the benchmarking range, because the resolver refuses to query the documentation ranges.
NAMESERVER_IPV4 = "198.18.0.53"
NAMESERVER_IPV6 = "2001:2::53"

ZONE_PATH = Path(__file__).with_name("root.zone")
NSD_CONFIGURATION = """
server:
    username: ""
    database: ""
    pidfile: ""
    rrl-ratelimit: 0
remote-control:
    control-enable: no
zone:
    name: "."
    zonefile: /etc/nsd/root.zone.signed
"""


class Nameserver:
    def __init__(self, namespace: Namespace) -> None:
        namespace.write_file("/etc/nsd/nsd.conf", NSD_CONFIGURATION)
        key_name = namespace.run(
            "env", "--chdir=/etc/nsd", "ldns-keygen", "-a", "ECDSAP256SHA256", "-k", "."
        ).strip()
        key_path = f"/etc/nsd/{key_name}"
        signed_zone = namespace.run("ldns-signzone", "-f", "-", ZONE_PATH, key_path)
        namespace.write_file(
            "/etc/nsd/root.zone.signed", signed_zone.replace("signed-value", "forged-value")
        )
        self._trust_anchor = namespace.get_path(f"{key_path}.key").read_text()
        namespace.wait_for_port(namespace.start("nsd", "nsd", "-d"), 53)

    def install_root_data(self, namespace: Namespace) -> None:
        """Replace Debian's dns-root-data on `namespace`, so that its resolver starts here."""
        namespace.write_file("/usr/share/dns/root.key", self._trust_anchor)
        namespace.write_file(
            "/usr/share/dns/root.hints",
            f". 3600000 NS a.root.example.\na.root.example. 3600000 A {NAMESERVER_IPV4}\n",
        )
