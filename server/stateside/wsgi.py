"""Production entry point of Gunicorn and of the `flask` command."""

from stateside.app import create_app
from stateside.clients.factory import create_clients
from stateside.config import load_settings

settings = load_settings()
app = create_app(settings, create_clients(settings), async_mode="gevent")
