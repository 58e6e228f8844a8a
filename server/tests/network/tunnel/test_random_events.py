"""A seeded run of random events leaves no leak, stuck state, descriptor or goroutine."""

import random
import time

from tests.network.support.polling import wait_until

SEED = 4
EVENT_COUNT = 200
MAX_PAUSE_S = 0.1
BROWSER = "com.example.browser"


def test_random_events_leave_working_tunnel_and_no_leak(
    internet, phone, first_gateway, second_gateway, cut_off_gateways, capture, app_traffic
):
    generator = random.Random(SEED)
    choose = generator.choice
    initial_resources = phone.call_engine("get_diagnostics")

    def tap_rapidly():
        # Disconnected promises no protection, so the apps pause.
        app_traffic.stop()
        for _ in range(generator.randint(1, 5)):
            phone.call_engine("disconnect")
            phone.call_engine("connect", **phone.configuration)
        phone.start_connecting()
        app_traffic.start()

    events = [
        tap_rapidly,
        cut_off_gateways,
        internet.clear_faults,
        internet.clear_faults,
        phone.start_connecting,
        lambda: phone.call_engine("reconnect"),
        lambda: phone.switch_network(choose([phone.wifi, phone.cellular])),
        lambda: phone.switch_network(choose([phone.wifi, phone.cellular, None])),
        lambda: phone.configure(selected_server_id=choose([None, second_gateway.ipv4])),
        lambda: phone.configure(filter_mode=choose(["standard", "family"])),
        lambda: phone.configure(shield_enabled=choose([True, False])),
        lambda: phone.configure(auto_reconnect=choose([True, False])),
        lambda: phone.configure(split_mode=choose(["all", "exclude_selected"])),
        lambda: phone.call_engine("set_installed_apps", uids=choose([{}, {BROWSER: 10001}])),
        lambda: phone.call_engine("handle_event", event=choose(["wake", "system_start"])),
    ]
    phone.connect(split_apps=[BROWSER])
    app_traffic.start()

    for _ in range(EVENT_COUNT):
        choose(events)()
        time.sleep(generator.uniform(0, MAX_PAUSE_S))
    internet.clear_faults()
    phone.switch_network(phone.wifi)
    phone.configure(auto_reconnect=True, selected_server_id=first_gateway.ipv4)
    phone.wait_for_state("connected")

    assert {"reconnecting", "blocked"} <= set(phone.list_states())
    assert phone.fetch_observed_address() == first_gateway.ipv4
    assert capture.collect_leaks() == []
    phone.call_engine("disconnect")
    wait_until(
        lambda: phone.call_engine("get_diagnostics") == initial_resources,
        f"the descriptor and goroutine counts are {initial_resources} again",
    )
