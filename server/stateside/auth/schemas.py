"""Request and response bodies of /auth."""

from pydantic import BaseModel, Field

from stateside.fields import Email, NewPassword, Password
from stateside.languages import Language

MAX_TOKEN_LENGTH = 2048


class SignUpRequest(BaseModel):
    email: Email
    password: NewPassword
    language: Language = Language.ENGLISH


class SignInRequest(BaseModel):
    email: Email
    password: Password


class RefreshRequest(BaseModel):
    refresh_token: str = Field(max_length=MAX_TOKEN_LENGTH)


class PasswordResetRequest(BaseModel):
    email: Email


class TokenPair(BaseModel):
    access_token: str
    refresh_token: str
