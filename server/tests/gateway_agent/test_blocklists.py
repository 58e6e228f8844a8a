"""The domain index follows the API's manifest, and a bad update keeps the previous one."""

import gzip

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from gateway_agent.blocklists import BlocklistSynchronizer
from gateway_agent.domain_index import INDEX_FILE_NAME, format_list_records
from gateway_agent.errors import AgentError
from tests.gateway_agent.fakes import FakeApi, FakeCommandRunner


@pytest.fixture
def api():
    api = FakeApi()
    api.lists["ads"] = b"ads.example.com\n"
    return api


@pytest.fixture
def synchronizer(api, tmp_path):
    synchronizer = BlocklistSynchronizer(api, tmp_path, FakeCommandRunner())
    synchronizer.update_index()
    return synchronizer


@pytest.fixture
def index_path(synchronizer, tmp_path):
    return tmp_path / INDEX_FILE_NAME


def test_update_index_merges_lists_and_overrides(synchronizer, api, index_path):
    api.allowed = ["shop.example.com"]
    api.blocked = [{"domain": "fraud.example.com", "category": "phishing"}]

    synchronizer.update_index()

    assert index_path.read_text().splitlines()[1:] == [
        "shop.example.com allowed",
        "fraud.example.com override:phishing",
        "ads.example.com list:ads",
    ]


def test_update_index_keeps_the_version_of_an_unchanged_manifest(synchronizer, index_path):
    previous_index = index_path.read_text()

    synchronizer.update_index()

    assert index_path.read_text() == previous_index


def test_update_index_downloads_only_a_changed_list(synchronizer, api):
    api.downloaded_categories.clear()
    api.lists["phishing"] = b"fraud.example.com\n"

    synchronizer.update_index()

    assert api.downloaded_categories == ["phishing"]


def test_update_index_rejects_a_manifest_that_lacks_a_category(synchronizer, api, index_path):
    previous_index = index_path.read_text()
    del api.lists["adult"]

    with pytest.raises(AgentError, match="no list for adult"):
        synchronizer.update_index()

    assert index_path.read_text() == previous_index


def test_update_index_rejects_a_list_that_differs_from_its_version(synchronizer, api, index_path):
    previous_index = index_path.read_text()
    api.lists["ads"] = b"ads.example.com\nbanners.example.com\n"
    api.fetch_compressed_list = lambda entry: gzip.compress(b"ads.exa")

    with pytest.raises(AgentError, match="SHA-256"):
        synchronizer.update_index()

    assert index_path.read_text() == previous_index


@settings(derandomize=True, deadline=None)
@given(
    rules=st.lists(st.tuples(st.text("abz09_.-", min_size=1), st.booleans())),
    has_final_newline=st.booleans(),
)
def test_format_list_records_writes_one_record_per_rule(rules, has_final_newline):
    text = "".join(f"{'@@' if is_exception else ''}{domain}\n" for domain, is_exception in rules)

    records = format_list_records("ads", text if has_final_newline else text.removesuffix("\n"))

    assert records == "".join(
        f"{domain} {'exception' if is_exception else 'list'}:ads\n"
        for domain, is_exception in rules
    )
