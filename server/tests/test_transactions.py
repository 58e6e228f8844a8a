"""Callbacks that are bound to a transaction."""

from unittest.mock import Mock

import pytest

from stateside.extensions import db
from stateside.transactions import acquire_lock, call_after_commit


@pytest.fixture
def callback(app):
    callback = Mock()
    acquire_lock("example")
    call_after_commit(callback)
    return callback


def test_callback_waits_for_commit(callback):
    db.session.flush()

    callback.assert_not_called()


def test_callback_runs_for_first_commit_only(callback):
    db.session.commit()
    db.session.commit()

    callback.assert_called_once_with()


def test_rollback_discards_callback(callback):
    db.session.rollback()
    db.session.commit()

    callback.assert_not_called()
