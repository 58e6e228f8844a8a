"""What the engine measures and keeps on the phone."""

import pytest


def read_counts(phone, category):
    return sum(counts[category] for counts in phone.call_engine("read_journal")["counts"])


@pytest.mark.parametrize("use_tcp", [False, True], ids=["udp", "tcp"])
def test_blocked_response_is_counted(phone, use_tcp):
    resolver = phone.connect()["resolver"]

    phone.query_dns(resolver, "ads.example.com", use_tcp=use_tcp)
    phone.query_dns(resolver, "www.example.com", use_tcp=use_tcp)

    assert read_counts(phone, "ads") == 1


def test_phishing_blocks_raise_one_security_alert(phone):
    resolver = phone.connect()["resolver"]

    for record_type in ("A", "AAAA", "HTTPS"):
        phone.query_dns(resolver, "phishing.example.com", record_type)
    phone.call_engine("disconnect")

    assert [item["channel"] for item in phone.notifications].count("security") == 1


def test_no_domain_name_is_stored_or_published(phone):
    resolver = phone.connect()["resolver"]

    phone.query_dns(resolver, "phishing.example.com")
    phone.call_engine("disconnect")

    stored = [path.read_text() for path in phone.state_directory.rglob("*") if path.is_file()]
    assert "example.com" not in repr([stored, phone.statuses, phone.notifications])
    assert read_counts(phone, "phishing") == 1


def test_session_of_killed_process_is_kept(phone):
    session_id = phone.connect()["session"]["id"]

    phone.kill_process()
    phone.start_process()

    [session] = phone.call_engine("read_journal")["sessions"]
    assert (session["id"], session["end_reason"]) == (session_id, "error")


def measure_latency(phone):
    return phone.call_engine("measure_latency", servers=phone.configuration["servers"])


def test_latency_omits_unreachable_server(internet, phone, first_gateway, second_gateway):
    internet.drop_packets(f"ip daddr {first_gateway.ipv4}")

    assert list(measure_latency(phone)) == [second_gateway.ipv4]


def test_latency_sends_nothing_past_running_tunnel(phone, capture):
    phone.connect()

    assert measure_latency(phone) == {}
    assert capture.collect_leaks() == []
