"""Validation and conversion of uploaded covers."""

from contextlib import suppress
from io import BytesIO

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st
from PIL import ExifTags, Image, ImageCms, ImageOps

from stateside.posts.cover_images import (
    COVER_SIZE,
    MAX_UPLOAD_BYTES,
    InvalidCoverError,
    convert_cover,
)
from tests.posts.images import create_image_file, encode_image


def convert_to_image(upload):
    return Image.open(BytesIO(convert_cover(upload)))


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_accepted_format_becomes_a_jpeg_of_cover_size(image_format):
    cover = convert_to_image(create_image_file((1500, 1500), image_format))

    assert (cover.format, cover.size) == ("JPEG", COVER_SIZE)


def test_metadata_is_removed():
    exif = Image.Exif()
    exif[ExifTags.Base.Artist] = "private"
    upload = create_image_file(exif=exif, comment="private", xmp=b"private")
    assert upload.getvalue().count(b"private") == 3

    assert b"private" not in convert_cover(upload)


def test_exif_orientation_is_applied():
    upside_down = Image.new("L", COVER_SIZE, "black")
    upside_down.paste("white", (0, 0, 1200, 300))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 3

    cover = convert_to_image(encode_image(upside_down, exif=exif))

    assert cover.getpixel((600, 650)) == (255, 255, 255)


@pytest.mark.parametrize("orientation", range(1, 9))
def test_every_exif_orientation_matches_the_upright_photo(orientation):
    photo = Image.new("L", (700, 600), "black")
    photo.paste("white", (0, 0, 200, 300))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    upright = ImageOps.exif_transpose(Image.open(encode_image(photo, "PNG", exif=exif)))

    cover = convert_cover(encode_image(photo, "PNG", exif=exif))

    assert cover == convert_cover(encode_image(upright, "PNG"))


def test_photo_with_a_malformed_exif_tag_is_accepted():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.Base.Make] = "Camera"
    # Renames Make to XResolution, whose value must be a number.
    malformed_exif = exif.tobytes().replace(b"\x01\x0f", b"\x01\x1a")

    assert convert_to_image(create_image_file(exif=malformed_exif)).size == COVER_SIZE


@pytest.mark.parametrize("mode", ["RGB", "RGBA"])
def test_color_profile_is_applied(mode):
    srgb = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()
    red_blue_swap = b"bXYZ".join(part.replace(b"bXYZ", b"rXYZ") for part in srgb.split(b"rXYZ"))
    upload = encode_image(Image.new(mode, COVER_SIZE, "red"), "PNG", icc_profile=red_blue_swap)

    assert convert_to_image(upload).getpixel((0, 0)) == pytest.approx((0, 0, 255), abs=2)


@pytest.mark.parametrize(
    ("mode", "image_format", "color", "expected_color"),
    [("I;16", "PNG", 0x4000, (64, 64, 64)), ("CMYK", "JPEG", (255, 0, 0, 0), (0, 255, 255))],
)
def test_color_is_kept_in_any_pixel_format(mode, image_format, color, expected_color):
    upload = encode_image(Image.new(mode, COVER_SIZE, color), image_format)

    assert convert_to_image(upload).getpixel((0, 0)) == pytest.approx(expected_color, abs=2)


@pytest.mark.parametrize("image_format", ["PNG", "WEBP", "MPO"])
def test_first_of_several_frames_is_used(image_format):
    frames = [Image.new("RGB", COVER_SIZE, "red")]
    upload = create_image_file(COVER_SIZE, image_format, save_all=True, append_images=frames)

    assert convert_to_image(upload).getpixel((0, 0)) == pytest.approx((0, 0, 255), abs=2)


def test_transparency_becomes_white():
    upload = encode_image(Image.new("RGBA", COVER_SIZE, (0, 0, 0, 0)), "PNG")

    assert convert_to_image(upload).getpixel((0, 0)) == (255, 255, 255)


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(b"", id="empty"),
        pytest.param(b"<svg xmlns='http://www.w3.org/2000/svg'/>", id="svg"),
        pytest.param(create_image_file(image_format="GIF").getvalue(), id="gif"),
        pytest.param(create_image_file().getvalue()[:1000], id="truncated"),
    ],
)
def test_unreadable_file_is_rejected(content):
    with pytest.raises(InvalidCoverError, match="JPEG, PNG or WebP"):
        convert_cover(BytesIO(content))


def test_damaged_color_profile_is_named_as_the_cause():
    with pytest.raises(InvalidCoverError, match="color profile"):
        convert_cover(create_image_file(icc_profile=b"damaged"))


def test_file_over_the_size_limit_is_rejected():
    with pytest.raises(InvalidCoverError, match="at most 10 MB"):
        convert_cover(BytesIO(bytes(MAX_UPLOAD_BYTES + 1)))


def test_image_over_the_pixel_limit_is_rejected():
    upload = encode_image(Image.new("1", (5001, 5000)), "PNG")

    with pytest.raises(InvalidCoverError, match="at most 25 megapixels"):
        convert_cover(upload)


@pytest.mark.parametrize("size", [(599, 338), (600, 337)])
def test_small_image_is_rejected(size):
    with pytest.raises(InvalidCoverError, match="at least 600 by 338"):
        convert_cover(create_image_file(size))


@settings(derandomize=True, database=None, deadline=None, max_examples=40)
@given(
    image_format=st.sampled_from(["JPEG", "PNG", "WEBP"]),
    index=st.integers(0, 200),
    value=st.integers(0, 255),
)
def test_corrupt_file_is_converted_or_rejected(image_format, index, value):
    content = bytearray(create_image_file(image_format=image_format).getvalue())
    content[index] = value

    with suppress(InvalidCoverError):
        assert convert_to_image(BytesIO(content)).size == COVER_SIZE
