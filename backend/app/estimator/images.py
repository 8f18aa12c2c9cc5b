"""Decoding of user-supplied images."""

from io import BytesIO

import pi_heif
from PIL import Image, ImageOps

from app.estimator.types import InvalidImageError

MAX_PIXEL_COUNT = 50_000_000
MAX_DECODED_EDGE = 1280
SUPPORTED_FORMATS = ("JPEG", "PNG", "WEBP", "HEIF", "AVIF", "GIF", "BMP")

pi_heif.register_heif_opener()


class ImageTooLargeError(InvalidImageError):
    def __init__(self) -> None:
        super().__init__(f"The image exceeds {MAX_PIXEL_COUNT // 1_000_000} megapixels.")


def decode_image(image_bytes: bytes) -> Image.Image:
    """Return an upright RGB image without metadata, at most `MAX_DECODED_EDGE` pixels a side."""
    try:
        with Image.open(BytesIO(image_bytes), formats=SUPPORTED_FORMATS) as image:
            if image.width * image.height > MAX_PIXEL_COUNT:
                raise ImageTooLargeError
            # The shorter edge would be scaled to 0 pixels.
            if max(image.size) > min(image.size) * MAX_DECODED_EDGE:
                raise InvalidImageError(f"The image's aspect ratio exceeds {MAX_DECODED_EDGE}:1.")
            image.thumbnail((MAX_DECODED_EDGE, MAX_DECODED_EDGE), reducing_gap=1.0)
            upright_image = ImageOps.exif_transpose(image).convert("RGBA")
    except Image.DecompressionBombError as error:
        raise ImageTooLargeError from error
    except (OSError, ValueError, SyntaxError, EOFError, RuntimeError) as error:
        raise InvalidImageError(
            f"The file is not a readable image in one of: {', '.join(SUPPORTED_FORMATS)}."
        ) from error
    flattened_image = Image.new("RGB", upright_image.size, "white")
    flattened_image.paste(upright_image, mask=upright_image)
    return flattened_image
