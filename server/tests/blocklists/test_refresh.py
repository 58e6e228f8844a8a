from datetime import timedelta

import pytest
from celery.signals import worker_ready

from stateside.blocklists.refresh import get_published_versions, refresh_blocklists
from stateside.blocklists.sources import Category
from stateside.blocklists.storage import delete_version, has_version, load_rule_set
from stateside.clock import get_now

pytestmark = pytest.mark.usefixtures("app")


def load_published_domains(category):
    return load_rule_set(get_published_versions()[category]).blocked


def test_refresh_merges_the_sources_of_a_category(served_lists):
    served_lists["ads"] = "0.0.0.0 ads.example.com"

    refresh_blocklists()

    assert load_published_domains(Category.ADS) == {"ads.example.com", "ads.example.org"}


def test_refresh_publishes_empty_list_for_category_without_sources():
    refresh_blocklists()

    assert load_published_domains(Category.ADULT) == set()


def test_refresh_publishes_nothing_for_category_that_never_downloaded(served_lists):
    del served_lists["phishing"]

    refresh_blocklists()

    assert Category.PHISHING not in get_published_versions()


def test_refresh_runs_when_the_worker_starts():
    import stateside.blocklists.tasks  # noqa: F401 (connects the signal, as the worker does)

    worker_ready.send(sender=None)

    assert set(get_published_versions()) == set(Category)


def test_second_refresh_of_the_day_requests_only_phishing_conditionally(httpserver, time_machine):
    time_machine.move_to(get_now().replace(hour=12))
    refresh_blocklists()
    httpserver.clear_log()

    refresh_blocklists()

    exchanges = [(request.path, response.status_code) for request, response in httpserver.log]
    assert exchanges == [("/phishing", 304)]


def test_refresh_updates_other_categories_on_the_next_day(served_lists, time_machine):
    refresh_blocklists()
    served_lists["more-ads"] = "new.example.org"
    time_machine.move_to(get_now() + timedelta(days=1))

    refresh_blocklists()

    assert "new.example.org" in load_published_domains(Category.ADS)


@pytest.mark.parametrize(
    "text",
    [
        pytest.param("", id="empty"),
        pytest.param("a.example", id="shrunken"),
        pytest.param("\n<!DOCTYPE html>\nx.example\ny.example\nz.example\n</html>", id="html"),
    ],
)
def test_refresh_keeps_previous_version_after_bad_content(served_lists, text):
    served_lists["phishing"] = "a.example\nb.example\nc.example"
    refresh_blocklists()
    served_lists["phishing"] = text

    refresh_blocklists()

    assert load_published_domains(Category.PHISHING) == {"a.example", "b.example", "c.example"}


def test_refresh_keeps_previous_version_after_failed_download(served_lists):
    refresh_blocklists()
    del served_lists["phishing"]

    refresh_blocklists()

    assert load_published_domains(Category.PHISHING) == {"phishing.example.com"}


def test_forced_refresh_accepts_shrunken_list(served_lists):
    refresh_blocklists()
    served_lists["ads"] = "ads.example.com"

    refresh_blocklists(force=True)

    assert load_published_domains(Category.ADS) == {"ads.example.com", "ads.example.org"}


def test_refresh_downloads_a_file_that_the_bucket_lost():
    refresh_blocklists()
    delete_version(get_published_versions()[Category.PHISHING])

    refresh_blocklists()

    assert load_published_domains(Category.PHISHING) == {"phishing.example.com"}


def test_refresh_deletes_the_replaced_file(served_lists):
    refresh_blocklists()
    replaced_version = get_published_versions()[Category.PHISHING]
    served_lists["phishing"] = "new.example.com"

    refresh_blocklists()

    assert not has_version(replaced_version)


def test_refresh_notifies_gateways_only_of_a_change(emitted_events):
    refresh_blocklists()
    refresh_blocklists()

    assert [event.name for event in emitted_events] == ["blocklists_changed"]
