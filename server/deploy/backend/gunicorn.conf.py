"""Production configuration of the API. It listens on loopback, behind the TLS proxy."""

import os

wsgi_app = "stateside.wsgi:app"
bind = "127.0.0.1:8000"
control_socket_disable = True  # systemd controls the process.

# Each open app holds a WebSocket, so connections are greenlets and not threads.
worker_class = "gevent"
workers = int(os.environ.get("WEB_CONCURRENCY", "2"))
worker_connections = 10_000

# At expiry an idle connection closes. It exceeds the proxy's 60 s, so the proxy closes first.
keepalive = 75
# At expiry a stopping worker is killed. WebSockets never finish, and their clients reconnect.
graceful_timeout = 10

# An access log would record who used the app and when.
accesslog = None
# At the warning level, Gunicorn logs the address and request line of each malformed request.
loglevel = "error"
