"""The development backend's messages for an unreachable service."""

import pytest

from dev.database import connect_to_redis, create_missing_database


def test_unreachable_postgresql_is_reported_in_one_line(tmp_path):
    with pytest.raises(SystemExit, match=r"\ACannot use PostgreSQL .* set DATABASE_URL=.*\Z"):
        create_missing_database(f"postgresql:///example?host={tmp_path}")


def test_unreachable_redis_is_reported_in_one_line(tmp_path, monkeypatch):
    monkeypatch.setenv("REDIS_URL", f"unix://{tmp_path}/missing")

    with pytest.raises(SystemExit, match=r"\ACannot use Redis .* set REDIS_URL=.*\Z"):
        connect_to_redis()
