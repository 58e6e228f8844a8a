"""Builds image files for upload tests."""

from io import BytesIO

from PIL import Image


def encode_image(image, image_format="JPEG", **options):
    file = BytesIO()
    image.save(file, image_format, **options)
    file.seek(0)
    return file


def create_image_file(size=(800, 600), image_format="JPEG", **options):
    return encode_image(Image.new("RGB", size, "blue"), image_format, **options)
