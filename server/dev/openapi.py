"""Prints the OpenAPI document. Needs no running service."""

import json

from dev.cli import app

if __name__ == "__main__":
    with app.app_context():
        print(json.dumps(app.spec, indent=2, sort_keys=True))
