"""Query parameters and response bodies of the blog."""

from datetime import datetime
from uuid import UUID

from pydantic import BaseModel, Field

from stateside.fields import ResponseModel
from stateside.languages import Language
from stateside.posts.feed import CURSOR_PATTERN
from stateside.posts.models import PostCategory


class PostListQuery(BaseModel):
    language: Language | None = Field(None, description="Defaults to the account's language.")
    category: PostCategory | None = None
    cursor: str | None = Field(
        None, pattern=CURSOR_PATTERN, description="The previous page's next_cursor."
    )
    limit: int = Field(20, ge=1, le=50)


class PostResponse(ResponseModel):
    id: UUID
    title: str
    body_md: str
    category: PostCategory
    language: Language
    cover_url: str | None
    published_at: datetime


class PostListResponse(ResponseModel):
    posts: list[PostResponse]
    next_cursor: str | None
