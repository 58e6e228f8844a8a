"""Schemathesis sends valid and invalid requests to every operation of openapi.json."""

from pathlib import Path

import hypothesis
import pytest
import schemathesis
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from dev.breach_source import run_breach_source
from dev.object_storage import run_object_storage
from stateside.alerts.schemas import PaymentProblemAlert
from stateside.alerts.service import raise_alert
from tests.authorization import create_gateway_headers, create_user_headers
from tests.breach.factories import BreachCheckFactory
from tests.factories import DeviceFactory, SubscriptionFactory
from tests.posts.factories import PostFactory

CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]

schema = schemathesis.openapi.from_path(
    Path(__file__).parents[1] / "openapi.json", config=schemathesis.Config(seed=1)
)


@pytest.fixture(scope="module")
def stand_in_settings():
    with run_object_storage() as object_storage, run_breach_source() as breach_source:
        yield object_storage | breach_source


@pytest.fixture
def environment(environment, stand_in_settings):
    return environment | stand_in_settings


def create_account(case):
    """Create an account for one request, point the path at its rows, and return its headers."""
    device = DeviceFactory(user=SubscriptionFactory().user)
    raise_alert(device.user_id, PaymentProblemAlert())
    create_row_by_parameter = {
        "device_id": lambda: device,
        "check_id": lambda: BreachCheckFactory(user=device.user),
        "post_id": PostFactory,
    }
    for name, create_row in create_row_by_parameter.items():
        if name in (case.path_parameters or {}):
            case.path_parameters[name] = str(create_row().id)
    return create_user_headers(device.user, device)


@schema.parametrize()
@hypothesis.settings(
    max_examples=15,
    derandomize=True,
    deadline=None,
    suppress_health_check=list(hypothesis.HealthCheck),
)
def test_reply_conforms_to_schema_and_is_no_server_error(case, app, client):
    is_gateway_route = case.path.startswith("/gateway")
    headers = create_gateway_headers() if is_gateway_route else create_account(case)

    response = case.call(app=app, session=client, headers=headers)

    case.validate_response(response, checks=CHECKS, transport_kwargs={"app": app})
