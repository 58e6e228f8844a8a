"""Background tasks of authentication."""

from uuid import UUID

from celery import shared_task
from flask_babel import force_locale, gettext
from sqlalchemy import delete

from stateside.accounts.models import User
from stateside.auth.models import AuthSession
from stateside.auth.reset_tokens import create_reset_token
from stateside.clock import get_today
from stateside.context import get_settings
from stateside.extensions import db
from stateside.mail import send_mail

# With exponential back-off from 1 s to 10 min, retries span up to 47 min. Then the task fails.
MAX_MAIL_RETRY_COUNT = 13


# Every smtplib exception is an OSError.
@shared_task(autoretry_for=(OSError,), retry_backoff=True, max_retries=MAX_MAIL_RETRY_COUNT)
def send_password_reset_email(user_id: str | None) -> None:
    user = db.session.get(User, UUID(user_id)) if user_id else None
    if user is None:
        return
    link = f"{get_settings().public_url}/portal/reset-password/{create_reset_token(user)}"
    with force_locale(user.language):
        subject = gettext("Reset your Stateside password")
        paragraphs = [
            gettext("Open this link to choose a new password. It works once, for one hour."),
            f"{link}?language={user.language}",
            gettext("If you didn't ask for this, ignore this email. Your password stays the same."),
        ]
    send_mail(user.email, subject, "\n\n".join(paragraphs))


@shared_task
def delete_expired_sessions() -> None:
    db.session.execute(delete(AuthSession).where(AuthSession.expiry_date < get_today()))
    db.session.commit()
