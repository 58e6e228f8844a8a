"""Development entry point of Gunicorn and of the `flask` command."""

from dev.app import create_dev_app
from stateside.config import load_settings

app = create_dev_app(load_settings(), async_mode="gevent")
