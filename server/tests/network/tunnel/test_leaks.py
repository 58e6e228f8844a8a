"""No packet leaves the phone outside WireGuard, in any state or transition with a TUN."""

from tests.network.support.polling import wait_until

TRAFFIC_KINDS = [
    f"{family} and {kind}"
    for family in ("ip", "ip6")
    for kind in ("tcp port 80", "udp port 80", "tcp port 53", "udp port 53")
]


def test_nothing_leaks_while_connecting(internet, phone, cut_off_gateways, capture, app_traffic):
    cut_off_gateways()
    phone.start_connecting()
    app_traffic.start()

    internet.clear_faults()
    phone.wait_for_state("connected")
    app_traffic.wait_for_bursts()

    assert capture.collect_leaks() == []


def test_nothing_leaks_while_roaming(phone, capture, app_traffic):
    phone.connect()
    app_traffic.start()

    for uplink in (phone.cellular, phone.wifi, None, phone.cellular):
        phone.switch_network(uplink)
        app_traffic.wait_for_bursts()
    phone.wait_for_state("connected")

    assert capture.collect_leaks() == []


def test_nothing_leaks_while_changing_server(phone, second_gateway, capture, app_traffic):
    phone.connect()
    app_traffic.start()

    phone.configure(selected_server_id=second_gateway.ipv4)

    assert phone.wait_for_state("connected")["server_id"] == second_gateway.ipv4
    assert capture.collect_leaks() == []


def test_nothing_leaks_while_changing_resolver(phone, capture, app_traffic):
    phone.connect()
    app_traffic.start()

    for filter_mode in ["family", "standard"] * 10:
        phone.configure(filter_mode=filter_mode)
        phone.wait_for_state("connected")

    assert capture.collect_leaks() == []


def test_nothing_leaks_while_losing_gateway_or_blocked(
    phone, cut_off_gateways, capture, app_traffic
):
    phone.connect()
    app_traffic.start()

    cut_off_gateways()
    phone.wait_for_state("blocked")
    app_traffic.wait_for_bursts()
    wait_until(lambda: phone.get_status()["attempt"], "the engine retries")
    app_traffic.wait_for_bursts()

    assert capture.collect_leaks() == []


def test_control_detects_every_kind_of_leak_without_kill_switch(phone, capture, app_traffic):
    phone.connect(kill_switch=False, auto_reconnect=False)
    app_traffic.start()

    phone.switch_network(phone.cellular)
    phone.wait_for_state("disconnected")
    app_traffic.wait_for_bursts()
    app_traffic.stop()

    assert [kind for kind in TRAFFIC_KINDS if capture.collect_leaks(kind)] == TRAFFIC_KINDS
