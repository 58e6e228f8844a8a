"""`flask --app dev.cli ...` runs a command on the development data, with no setting to provide."""

from dev.app import create_dev_app
from dev.environment import create_default_environment, create_settings

app = create_dev_app(create_settings(create_default_environment()))
