"""The post form and its validation rules."""

import logging
from uuid import UUID

from flask_wtf.file import FileField
from pydantic import HttpUrl
from wtforms import (
    BooleanField,
    Field,
    HiddenField,
    SelectField,
    StringField,
    TextAreaField,
    URLField,
    ValidationError,
    validators,
)

from stateside.clients.object_storage import ObjectStorageError
from stateside.languages import Language
from stateside.posts.cover_images import InvalidCoverError, convert_cover
from stateside.posts.covers import store_cover
from stateside.posts.models import Post, PostCategory
from stateside.posts.service import list_available_languages
from stateside.web.forms import PageForm
from stateside.web.i18n import LANGUAGE_NAMES

MAX_TITLE_LENGTH = 120
MAX_BODY_LENGTH = 20_000

logger = logging.getLogger(__name__)


def normalize_text(text: str | None) -> str:
    """Trim `text`, convert a browser's CRLF line breaks, and drop NUL, which PostgreSQL rejects."""
    return (text or "").replace("\r\n", "\n").replace("\0", "").strip()


class PostForm(PageForm):
    title = StringField(
        "Title",
        [
            validators.DataRequired("Enter a title."),
            validators.Length(max=MAX_TITLE_LENGTH, message="Use at most %(max)d characters."),
        ],
        filters=[normalize_text],
    )
    body_md = TextAreaField(
        "Body",
        [
            validators.DataRequired("Write the body of the post."),
            validators.Length(max=MAX_BODY_LENGTH, message="Use at most %(max)d characters."),
        ],
        filters=[normalize_text],
    )
    category = SelectField(
        "Category",
        choices={category.value: category.capitalize() for category in PostCategory},
        coerce=PostCategory,
    )
    language = SelectField("Language", coerce=Language)
    cover_file = FileField("Upload a cover")
    cover_url = URLField("Cover URL", [validators.Optional()], filters=[normalize_text])
    remove_cover = BooleanField("Remove the uploaded cover")
    # A browser cannot refill a file input, so this carries an upload across a failed validation.
    uploaded_cover_id = HiddenField(validators=[validators.Optional(), validators.UUID()])
    revision = HiddenField()

    def __init__(self, post: Post) -> None:
        super().__init__(obj=post)
        self._post = post
        self.language.choices = {
            language.value: LANGUAGE_NAMES[language] for language in list_available_languages(post)
        }

    def validate_cover_file(self, field: Field) -> None:
        if not field.data:
            return
        try:
            self.uploaded_cover_id.data = str(store_cover(convert_cover(field.data.stream)))
        except InvalidCoverError as error:
            raise ValidationError(str(error)) from error
        except ObjectStorageError as error:
            logger.warning("%s", error)
            raise ValidationError("The cover couldn't be stored. Try again later.") from error
        self.remove_cover.data = False

    def validate_cover_url(self, field: Field) -> None:
        message = "Enter a full address that starts with https://."
        try:
            url = HttpUrl(field.data)
        except ValueError as error:
            raise ValidationError(message) from error
        if url.scheme != "https":
            raise ValidationError(message)
        field.data = str(url)

    def validate_revision(self, field: Field) -> None:
        if field.data != str(self._post.revision):
            field.data = str(self._post.revision)
            raise ValidationError(
                "This post was changed or deleted while you were editing it. Your version is "
                "below and isn't saved yet. Save again to keep yours instead."
            )

    def get_cover_id(self) -> UUID | None:
        """Return the uploaded cover that the post will have once the form is saved."""
        if self.remove_cover.data:
            return None
        if self.uploaded_cover_id.data and not self.uploaded_cover_id.errors:
            return UUID(self.uploaded_cover_id.data)
        return None if self.cover_url.data else self._post.cover_id

    def update_post(self) -> None:
        """Copy the validated values to the post."""
        post = self._post
        for field in (self.title, self.body_md, self.category, self.language):
            field.populate_obj(post, field.name)
        post.cover_id = self.get_cover_id()
        post.cover_url = None if post.cover_id else self.cover_url.data or None
        post.revision += 1
