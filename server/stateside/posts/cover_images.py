"""Converts an uploaded image into a cover: one size, one format and no metadata."""

from io import BytesIO
from typing import IO

from PIL import Image, ImageOps

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_UPLOAD_MEGABYTES = 10
MAX_UPLOAD_BYTES = MAX_UPLOAD_MEGABYTES * 1024 * 1024
MAX_MEGAPIXELS = 25
MIN_WIDTH = 600
MIN_HEIGHT = 338
COVER_SIZE = (1200, 675)
JPEG_QUALITY = 85

TOO_MANY_BYTES_MESSAGE = f"Choose an image of at most {MAX_UPLOAD_MEGABYTES} MB."
TOO_MANY_PIXELS_MESSAGE = f"Choose an image of at most {MAX_MEGAPIXELS} megapixels."
TOO_SMALL_MESSAGE = f"Choose an image of at least {MIN_WIDTH} by {MIN_HEIGHT} pixels."
UNREADABLE_MESSAGE = "This file can't be read as a JPEG, PNG or WebP image."


class InvalidCoverError(ValueError):
    """The upload cannot be used as a cover. The message is shown to the editor."""


def convert_cover(upload: IO[bytes]) -> bytes:
    """Return `upload` as a JPEG of COVER_SIZE, cropped around its center."""
    content = upload.read(MAX_UPLOAD_BYTES + 1)
    if len(content) > MAX_UPLOAD_BYTES:
        raise InvalidCoverError(TOO_MANY_BYTES_MESSAGE)
    image = _decode_image(content)
    if image.width < MIN_WIDTH or image.height < MIN_HEIGHT:
        raise InvalidCoverError(TOO_SMALL_MESSAGE)

    resized = ImageOps.fit(image, COVER_SIZE, Image.Resampling.LANCZOS)
    # Only pixels are copied to the new image, so EXIF, XMP and comments are left behind.
    cover = Image.new("RGB", COVER_SIZE, "white")
    cover.paste(resized, mask=resized)
    output = BytesIO()
    cover.save(output, "JPEG", quality=JPEG_QUALITY, optimize=True, progressive=True)
    return output.getvalue()


def _decode_image(content: bytes) -> Image.Image:
    try:
        with Image.open(BytesIO(content), formats=ACCEPTED_FORMATS) as image:
            # The header gives the size, so this check precedes any allocation for pixels.
            if image.width * image.height <= MAX_MEGAPIXELS * 1_000_000:
                return ImageOps.exif_transpose(image).convert("RGBA")
    except Image.DecompressionBombError as error:
        raise InvalidCoverError(TOO_MANY_PIXELS_MESSAGE) from error
    except (OSError, SyntaxError, ValueError) as error:
        raise InvalidCoverError(UNREADABLE_MESSAGE) from error
    raise InvalidCoverError(TOO_MANY_PIXELS_MESSAGE)
