"""Rate limits. Redis holds only an expiring counter under a keyed hash of the subject."""

import logging
import math
import time
from dataclasses import dataclass

import limits
from flask import Flask, current_app
from limits.storage import MemoryStorage, RedisStorage
from limits.strategies import FixedWindowRateLimiter, RateLimiter
from redis import RedisError

from stateside.context import get_redis, get_redis_key, get_settings
from stateside.errors import ApiError, ErrorCode
from stateside.keys import derive_key

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class RateLimit:
    """A named limit. `rate` is in the notation of the limits library, such as "10/minute"."""

    name: str
    rate: str


def init_rate_limits(app: Flask) -> None:
    with app.app_context():
        storage = RedisStorage(
            get_settings().redis_url,
            connection_pool=get_redis().connection_pool,
            key_prefix=get_redis_key("rate-limit"),
        )
    # A moving window would store the time of each request.
    app.extensions["shared_rate_limiter"] = FixedWindowRateLimiter(storage)
    app.extensions["local_rate_limiter"] = FixedWindowRateLimiter(MemoryStorage())


def enforce_rate_limit(limit: RateLimit, subject: object) -> None:
    """Count one request of `subject`, and raise RATE_LIMITED if it exceeds `limit`."""
    key = derive_key(get_settings().secret_keys[0], f"rate-limit:{limit.name}:{subject}")
    try:
        _count_request(current_app.extensions["shared_rate_limiter"], limit, key)
    except RedisError:
        logger.warning("Redis is unavailable; rate limits are counted per process")
        _count_request(current_app.extensions["local_rate_limiter"], limit, key)


def _count_request(limiter: RateLimiter, limit: RateLimit, key: str) -> None:
    rate = limits.parse(limit.rate)
    if limiter.hit(rate, key):
        return
    remaining_seconds = limiter.get_window_stats(rate, key).reset_time - time.time()
    raise ApiError(
        ErrorCode.RATE_LIMITED,
        f"The rate limit {limit.name} ({limit.rate}) is exceeded.",
        headers={"Retry-After": str(max(1, math.ceil(remaining_seconds)))},
    )
