"""Queries the breach source for an address, and converts its failures into API errors."""

import logging

from stateside.breach.models import StoredBreach
from stateside.clients.breach_source import BreachSourceError, BreachSourceRateLimitError
from stateside.context import get_clients, get_redis, get_redis_key
from stateside.errors import ApiError, ErrorCode

logger = logging.getLogger(__name__)


def fetch_breaches(email: str) -> list[StoredBreach]:
    """Return the breaches that contain `email`, newest first."""
    source = get_clients().breach_source
    if source is None:
        raise ApiError(ErrorCode.BREACH_MONITOR_DISABLED)
    # The key exists during the source's Retry-After period, which applies to all API processes.
    backoff_key = get_redis_key("breach-source-backoff")
    if get_redis().exists(backoff_key):
        raise ApiError(ErrorCode.BREACH_SOURCE_BUSY)

    try:
        breaches = source.find_breaches(email)
    except BreachSourceRateLimitError as error:
        if error.retry_after_seconds > 0:
            get_redis().set(backoff_key, 1, ex=error.retry_after_seconds)
        raise ApiError(ErrorCode.BREACH_SOURCE_BUSY) from error
    except BreachSourceError as error:
        logger.warning("%s", error)
        raise ApiError(ErrorCode.BREACH_SOURCE_UNAVAILABLE) from error

    return [
        StoredBreach(
            source_id=breach.name,
            name=breach.title,
            breach_date=breach.breach_date.isoformat(),
            data_classes=breach.data_classes,
        )
        for breach in sorted(breaches, key=lambda breach: breach.breach_date, reverse=True)
    ]
