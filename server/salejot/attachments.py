"""Validates the image that a feedback request uploads."""

from io import BytesIO
from pathlib import PurePath
from typing import TypedDict

from PIL import Image
from werkzeug.datastructures import FileStorage
from werkzeug.utils import secure_filename

from salejot.errors import ApiError, ErrorCode

MAX_ATTACHMENT_BYTES = 5 * 1024 * 1024
MAX_FILENAME_STEM_LENGTH = 60


class ImageAttachment(TypedDict):
    filename: str
    content_type: str
    data: bytes


def read_image_attachment(upload: FileStorage) -> ImageAttachment:
    """Read `upload`. Its content, not its name or declared type, decides its format."""
    data = upload.read()
    if len(data) > MAX_ATTACHMENT_BYTES:
        raise ApiError(ErrorCode.PAYLOAD_TOO_LARGE)
    image_format = _detect_image_format(data)
    stem = secure_filename(PurePath(upload.filename or "").stem)[:MAX_FILENAME_STEM_LENGTH]
    return ImageAttachment(
        filename=f"{stem or 'attachment'}.{image_format}",
        content_type=f"image/{image_format}",
        data=data,
    )


def _detect_image_format(data: bytes) -> str:
    """Return "png" or "jpeg" from the file's structure, without decoding its pixels."""
    try:
        with Image.open(BytesIO(data), formats=["PNG", "JPEG"]) as image:
            image.verify()
            return "png" if image.format == "PNG" else "jpeg"
    except Exception as error:  # Pillow's parsers share no exception type.
        fields = {"attachment": ["File should be a PNG or JPEG image"]}
        raise ApiError(ErrorCode.VALIDATION_FAILED, fields) from error
