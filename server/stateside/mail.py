"""Sends email through Flask-Mail."""

import smtplib
import ssl

from email_validator import validate_email
from flask import Flask, current_app
from flask_mail import Connection, Mail, Message

from stateside.context import get_settings

# At expiry the attempt fails with TimeoutError, and the sending task retries.
SMTP_TIMEOUT_SECONDS = 30
SENDER_NAME = "Stateside"


class VerifiedConnection(Connection):
    """Adds certificate verification and a timeout, both of which Flask-Mail omits."""

    def configure_host(self) -> smtplib.SMTP:
        settings = get_settings()
        address = (settings.smtp_host, settings.smtp_port)
        tls_context = ssl.create_default_context()
        host = (
            smtplib.SMTP_SSL(*address, timeout=SMTP_TIMEOUT_SECONDS, context=tls_context)
            if settings.smtp_security == "tls"
            else smtplib.SMTP(*address, timeout=SMTP_TIMEOUT_SECONDS)
        )
        if settings.smtp_security == "starttls":
            host.starttls(context=tls_context)
        if settings.smtp_username and settings.smtp_password:
            host.login(settings.smtp_username, settings.smtp_password.get_secret_value())
        return host


def init_mail(app: Flask) -> None:
    Mail(app)


def send_mail(recipient: str, subject: str, body: str) -> None:
    settings = get_settings()
    message = Message(
        subject=subject,
        recipients=[_encode_address(recipient)],
        body=body,
        sender=(SENDER_NAME, settings.mail_sender),
        reply_to=settings.support_email,
    )
    with VerifiedConnection(current_app.extensions["mail"]) as connection:
        connection.send(message)


def _encode_address(email: str) -> str:
    """Apply IDNA 2008. Flask-Mail applies IDNA 2003, which turns straße.de into strasse.de."""
    address = validate_email(email, check_deliverability=False)
    return f"{address.local_part}@{address.ascii_domain}"
