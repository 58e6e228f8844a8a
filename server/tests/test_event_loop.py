"""Work that is moved off gevent's event loop."""

from threading import get_native_id

import pytest
from gevent import monkey

from stateside.event_loop import run_off_event_loop


@pytest.fixture(autouse=True)
def gevent_process(monkeypatch):
    monkeypatch.setattr(monkey, "is_module_patched", lambda _name: True)


def test_function_runs_on_another_native_thread():
    assert run_off_event_loop(get_native_id) != get_native_id()


def test_exception_reaches_caller_and_is_not_printed(capfd):
    with pytest.raises(ValueError, match="not a number"):
        run_off_event_loop(int, "not a number")

    assert capfd.readouterr().err == ""
