"""Routes under /auth."""

from apiflask import APIBlueprint, EmptySchema

from stateside.auth import password_reset, service
from stateside.auth.guard import get_current_session, user_auth
from stateside.auth.schemas import (
    PasswordResetRequest,
    RefreshRequest,
    SignInRequest,
    SignUpRequest,
    TokenPair,
)
from stateside.auth.tokens import create_token_pair

blueprint = APIBlueprint("auth", __name__, url_prefix="/auth")


@blueprint.post("/sign-up")
@blueprint.input(SignUpRequest, arg_name="body")
@blueprint.output(TokenPair, status_code=201)
def sign_up(body: SignUpRequest) -> TokenPair:
    """Create an account and sign in."""
    return create_token_pair(service.sign_up(body.email, body.password, body.language))


@blueprint.post("/sign-in")
@blueprint.input(SignInRequest, arg_name="body")
@blueprint.output(TokenPair)
def sign_in(body: SignInRequest) -> TokenPair:
    """Start a session."""
    return create_token_pair(service.sign_in(body.email, body.password))


@blueprint.post("/refresh")
@blueprint.input(RefreshRequest, arg_name="body")
@blueprint.output(TokenPair)
def refresh_session(body: RefreshRequest) -> TokenPair:
    """Exchange a refresh token for a new pair of tokens."""
    return create_token_pair(service.refresh_session(body.refresh_token))


@blueprint.post("/sign-out")
@blueprint.auth_required(user_auth)
@blueprint.output(EmptySchema, status_code=204)
def sign_out() -> str:
    """End the session and remove its device."""
    service.sign_out(get_current_session())
    return ""


@blueprint.post("/password-reset")
@blueprint.input(PasswordResetRequest, arg_name="body")
@blueprint.output(EmptySchema, status_code=204)
def request_password_reset(body: PasswordResetRequest) -> str:
    """Email a reset link. The reply is the same for an unknown address."""
    password_reset.request_password_reset(body.email)
    return ""
