"""Rate limit counting, and what it stores."""

import pytest

from stateside.client_address import get_client_network
from stateside.context import get_redis, get_redis_key
from stateside.errors import ApiError
from stateside.rate_limits import RateLimit, enforce_rate_limit

LIMIT = RateLimit("example", "1/hour")

pytestmark = pytest.mark.usefixtures("app")


def test_exceeded_limit_says_when_to_retry():
    enforce_rate_limit(LIMIT, "subject")

    with pytest.raises(ApiError) as error_info:
        enforce_rate_limit(LIMIT, "subject")

    assert 3000 < int(error_info.value.headers["Retry-After"]) <= 3600


def test_redis_holds_only_expiring_counter_under_hash():
    enforce_rate_limit(LIMIT, "198.51.100.7")

    [key] = get_redis().keys(get_redis_key("*"))
    assert b"198.51.100.7" not in key
    assert get_redis().get(key) == b"1"
    assert get_redis().ttl(key) > 0


def test_ipv6_client_is_counted_by_its_network(app):
    with app.test_request_context(environ_base={"REMOTE_ADDR": "2001:db8:1:2::abcd"}):
        assert get_client_network() == "2001:db8:1:2::/64"
