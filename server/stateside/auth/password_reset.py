"""Password reset through an emailed link."""

from stateside.accounts.queries import find_user_by_email
from stateside.accounts.service import replace_password
from stateside.auth.reset_tokens import find_reset_user
from stateside.auth.tasks import send_password_reset_email
from stateside.client_address import get_client_network
from stateside.errors import ApiError, ErrorCode
from stateside.rate_limits import RateLimit, enforce_rate_limit

RESETS_PER_ADDRESS = RateLimit("resets-per-address", "30/minute")
RESETS_PER_EMAIL = RateLimit("resets-per-email", "5/hour")


def request_password_reset(email: str) -> None:
    enforce_rate_limit(RESETS_PER_ADDRESS, get_client_network())
    enforce_rate_limit(RESETS_PER_EMAIL, email)
    user = find_user_by_email(email)
    # An unknown address also queues a task, so that the reply and its duration are the same.
    # The argument is an id, because task arguments are stored in Redis.
    send_password_reset_email.delay(str(user.id) if user else None)


def reset_password(token: str, new_password: str) -> None:
    user = find_reset_user(token)
    if user is None:
        raise ApiError(ErrorCode.INVALID_RESET_TOKEN)
    replace_password(user, new_password, kept_session=None)
