"""The migrations produce the schema of the models."""

import flask_migrate
from sqlalchemy import inspect

from dev.app import create_dev_app
from dev.database import create_temporary_database
from dev.environment import create_settings
from stateside.extensions import db


def test_models_match_migrations(app, caplog):
    result = app.test_cli_runner().invoke(args=["db", "check"])

    assert result.exit_code == 0, caplog.text


def test_downgrade_removes_whole_schema(environment):
    with (
        create_temporary_database() as url,
        create_dev_app(create_settings(environment | {"DATABASE_URL": url})).app_context(),
    ):
        flask_migrate.upgrade()

        flask_migrate.downgrade(revision="base")

        inspector = inspect(db.engine)
        remaining_names = inspector.get_table_names() + inspector.get_sequence_names()
        db.engine.dispose()
    assert remaining_names == ["alembic_version"]
