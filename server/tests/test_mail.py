"""Delivery through real SMTP servers on loopback."""

import ssl
from ipaddress import ip_address

import pytest
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import AuthResult
from cryptography import x509
from cryptography.hazmat.primitives.serialization import Encoding

from dev.environment import LOOPBACK_HOST
from dev.smtp import START_TIMEOUT_SECONDS, MessageHandler
from stateside.mail import send_mail
from tests.certificates import encode_private_key, issue_certificate


@pytest.fixture(params=["starttls", "tls"])
def environment(environment, request):
    return environment | {
        "SMTP_SECURITY": request.param,
        "SMTP_USERNAME": "mailer",
        "SMTP_PASSWORD": "smtp-password",
    }


@pytest.fixture
def certificate_path(tmp_path):
    host_name = x509.SubjectAlternativeName([x509.IPAddress(ip_address(LOOPBACK_HOST))])
    identity = issue_certificate("SMTP", is_authority=True, extensions=[host_name])
    path = tmp_path / "smtp.pem"
    path.write_text(
        identity.certificate.public_bytes(Encoding.PEM).decode() + encode_private_key(identity.key)
    )
    return path


@pytest.fixture
def received_messages(app, settings, certificate_path):
    messages = []
    tls_context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    tls_context.load_cert_chain(certificate_path)
    tls_options = {
        "starttls": {"tls_context": tls_context, "require_starttls": True, "auth_required": True},
        "tls": {"ssl_context": tls_context, "auth_require_tls": False},
    }
    controller = Controller(
        MessageHandler(messages.append),
        hostname=settings.smtp_host,
        port=settings.smtp_port,
        server_hostname="localhost",
        ready_timeout=START_TIMEOUT_SECONDS,
        authenticator=check_login,
        **tls_options[settings.smtp_security],
    )
    controller.start()
    yield messages
    controller.stop()


def check_login(_server, _session, _envelope, _mechanism, credentials):
    return AuthResult(success=tuple(credentials) == (b"mailer", b"smtp-password"))


def test_non_ascii_message_is_delivered_over_tls(received_messages, certificate_path, monkeypatch):
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))

    send_mail("ada@example.com", "パスワードの再設定", "Größe")

    [message] = received_messages
    assert (message["To"], message["Subject"]) == ("ada@example.com", "パスワードの再設定")
    assert message.get_content().strip() == "Größe"


def test_untrusted_certificate_is_refused(received_messages):
    with pytest.raises(ssl.SSLCertVerificationError):
        send_mail("ada@example.com", "Subject", "Body")

    assert received_messages == []
