"""The post form and its validation rules."""

import logging
from base64 import b64decode, b64encode
from io import BytesIO
from uuid import UUID, uuid4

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
from stateside.event_loop import run_off_event_loop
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
    cover_url = URLField("Cover URL", filters=[normalize_text])
    remove_cover = BooleanField("Remove the uploaded cover")
    # The converted upload in Base64. A browser cannot refill a file input, so this carries it
    # across a failed validation, and an abandoned form leaves nothing in the bucket.
    pending_cover = HiddenField()
    revision = HiddenField()
    # Chosen when the form opens, so that submitting it twice cannot create two posts.
    new_post_id = HiddenField(default=lambda: str(uuid4()), validators=[validators.UUID()])

    def __init__(self, post: Post) -> None:
        super().__init__(obj=post)
        self._post = post
        self.language.choices = {
            language.value: LANGUAGE_NAMES[language] for language in list_available_languages(post)
        }

    def validate_cover_file(self, field: Field) -> None:
        if field.data:
            self.remove_cover.data = False
            upload = field.data.stream
        elif self.pending_cover.data and self._keeps_upload():
            upload = BytesIO(b64decode(self.pending_cover.data))
        else:
            self.pending_cover.data = ""
            return
        try:
            cover = run_off_event_loop(convert_cover, upload)
        except InvalidCoverError as error:
            raise ValidationError(str(error)) from error
        self.pending_cover.data = b64encode(cover).decode()
        self.cover_url.data = ""

    def validate_cover_url(self, field: Field) -> None:
        if not field.data:
            return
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

    def get_kept_cover_id(self) -> UUID | None:
        """Return the post's stored cover, unless the form removes it or gives a URL instead."""
        return self._post.cover_id if self._keeps_upload() else None

    def update_post(self) -> bool:
        """Copy the validated values to the post. Return False if its cover cannot be stored."""
        post = self._post
        if self.pending_cover.data:
            try:
                post.cover_id = store_cover(b64decode(self.pending_cover.data))
            except ObjectStorageError as error:
                logger.warning("%s", error)
                self.cover_file.errors = ["The cover couldn't be stored. Try again later."]
                return False
        else:
            post.cover_id = self.get_kept_cover_id()
        for field in (self.title, self.body_md, self.category, self.language):
            field.populate_obj(post, field.name)
        post.cover_url = self.cover_url.data or None
        post.id = post.id or UUID(self.new_post_id.data)
        post.revision += 1
        return True

    def _keeps_upload(self) -> bool:
        return not self.remove_cover.data and not self.cover_url.data
