"""Converts an uploaded image into a cover: one size, one format and no metadata."""

from io import BytesIO
from typing import IO

from PIL import ExifTags, Image, ImageCms, ImageOps

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_UPLOAD_MEGABYTES = 10
MAX_UPLOAD_BYTES = MAX_UPLOAD_MEGABYTES * 1024 * 1024
MAX_MEGAPIXELS = 25
MIN_WIDTH = 600
MIN_HEIGHT = 338
COVER_SIZE = (1200, 675)
JPEG_QUALITY = 85

# ImageOps.exif_transpose also rewrites the EXIF data, which raises if any tag is malformed.
TRANSPOSE_BY_ORIENTATION = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_270,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_90,
}

TOO_MANY_BYTES_MESSAGE = f"Choose an image of at most {MAX_UPLOAD_MEGABYTES} MB."
TOO_MANY_PIXELS_MESSAGE = f"Choose an image of at most {MAX_MEGAPIXELS} megapixels."
TOO_SMALL_MESSAGE = f"Choose an image of at least {MIN_WIDTH} by {MIN_HEIGHT} pixels."
UNREADABLE_MESSAGE = "This file can't be read as a JPEG, PNG or WebP image."
INVALID_PROFILE_MESSAGE = "This image's color profile is damaged. Export it again as sRGB."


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
                return _convert_to_srgb(_apply_orientation(image))
    except Image.DecompressionBombError as error:
        raise InvalidCoverError(TOO_MANY_PIXELS_MESSAGE) from error
    except ImageCms.PyCMSError as error:
        raise InvalidCoverError(INVALID_PROFILE_MESSAGE) from error
    except (LookupError, OSError, SyntaxError, ValueError) as error:
        raise InvalidCoverError(UNREADABLE_MESSAGE) from error
    raise InvalidCoverError(TOO_MANY_PIXELS_MESSAGE)


def _apply_orientation(image: Image.Image) -> Image.Image:
    method = TRANSPOSE_BY_ORIENTATION.get(image.getexif().get(ExifTags.Base.Orientation, 1))
    return image if method is None else image.transpose(method)


def _convert_to_srgb(image: Image.Image) -> Image.Image:
    """Return `image` as 8-bit RGBA in sRGB, which viewers assume for a file without a profile."""
    if image.mode == "I;16":
        # Image.convert clips 16-bit values instead of scaling them.
        image = image.point(lambda value: value / 256)
    profile = image.info.get("icc_profile")
    if profile and image.mode in {"RGB", "RGBA", "CMYK"}:
        output_mode = "RGBA" if image.mode == "RGBA" else "RGB"
        srgb = ImageCms.createProfile("sRGB")
        transform = ImageCms.buildTransform(BytesIO(profile), srgb, image.mode, output_mode)
        image = transform.apply(image)
    return image.convert("RGBA")
