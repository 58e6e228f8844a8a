"""Draws the covers of the sample posts."""

from collections.abc import Callable, Sequence
from io import BytesIO

from PIL import Image, ImageOps
from PIL.ImageDraw import Draw, ImageDraw

# Twice the size of a cover: downscaling the drawing antialiases it.
WIDTH, HEIGHT = 2400, 1350
CENTER = (WIDTH // 2, HEIGHT // 2)
WHITE = "#FFFFFF"
PALE_BLUE = "#D5E2F7"
NAVY = "#0D1B33"
AMBER = "#FFC24B"
GREEN = "#2FD08C"
RED = "#F0525F"
TRANSLUCENT_WHITE = "#FFFFFF38"

Point = tuple[float, float]


def draw_wifi(draw: ImageDraw) -> None:
    for radius in (240, 420, 600):
        bounds = (1200 - radius, 940 - radius, 1200 + radius, 940 + radius)
        draw.arc(bounds, 225, 315, WHITE, width=92)
        cap_offset = (radius - 46) * 0.7071
        for direction in (-1, 1):
            draw.circle((1200 + direction * cap_offset, 940 - cap_offset), 46, WHITE)
    draw.circle((1200, 930), 72, WHITE)
    draw.rounded_rectangle((1490, 730, 1630, 930), 70, outline=AMBER, width=34)
    draw.rounded_rectangle((1445, 840, 1675, 1020), 40, AMBER)
    draw.rounded_rectangle((1544, 895, 1576, 965), 16, NAVY)


def draw_envelope(draw: ImageDraw) -> None:
    draw.rounded_rectangle((790, 415, 1610, 965), 70, WHITE)
    flap = [(890, 520), (1200, 750), (1510, 520)]
    _draw_stroke(draw, flap, PALE_BLUE, 44)
    _draw_warning_badge(draw, (1600, 430), AMBER, NAVY)


def draw_message(draw: ImageDraw) -> None:
    draw.rounded_rectangle((1080, 880, 1680, 1060), 90, TRANSLUCENT_WHITE)
    for x in (1280, 1380, 1480):
        draw.circle((x, 970), 26, WHITE)
    draw.rounded_rectangle((740, 340, 1560, 810), 110, WHITE, corners=(True, True, True, False))
    for y, end_x, color in ((465, 1340, PALE_BLUE), (575, 1430, PALE_BLUE), (685, 1210, RED)):
        _draw_stroke(draw, [(870, y), (end_x, y)], color, 50)
    _draw_warning_badge(draw, (1560, 370), NAVY, AMBER)


def draw_key(draw: ImageDraw) -> None:
    draw.circle((920, 570), 220, outline=AMBER, width=104)
    _draw_stroke(draw, [(1100, 570), (1650, 570), (1650, 730)], AMBER, 100)
    _draw_stroke(draw, [(1470, 570), (1470, 690)], AMBER, 100)
    draw.rounded_rectangle((780, 880, 1620, 1040), 80, TRANSLUCENT_WHITE)
    for x in range(900, 1501, 120):
        draw.circle((x, 960), 28, WHITE)


def draw_switch(draw: ImageDraw) -> None:
    draw.rounded_rectangle((740, 435, 1660, 915), 240, GREEN)
    draw.circle((1420, 675), 195, WHITE)
    draw.arc((1320, 582, 1520, 782), 305, 235, NAVY, width=30)
    draw.line([(1420, 560), (1420, 680)], NAVY, width=30)


def draw_shield(draw: ImageDraw) -> None:
    for y, start_x in ((500, 480), (675, 360), (850, 560)):
        draw.rounded_rectangle((start_x, y - 14, 760, y + 14), 14, TRANSLUCENT_WHITE)
        draw.circle((800, y), 36, AMBER)
    right_half = [
        *_sample_curve((1200, 300), (1330, 400), (1500, 415)),
        *_sample_curve((1500, 650), (1500, 940), (1200, 1060)),
    ]
    left_half = [(WIDTH - x, y) for x, y in reversed(right_half)]
    draw.polygon(right_half + left_half, WHITE)
    _draw_stroke(draw, [(1075, 680), (1165, 770), (1335, 585)], "#1560E0", 64)


# Drawing function, then the top and bottom colors of the background.
DRAWINGS: dict[str, tuple[Callable[[ImageDraw], None], str, str]] = {
    "wifi": (draw_wifi, "#2B7BFF", "#0E3FA8"),
    "envelope": (draw_envelope, "#6D5AE6", "#33248F"),
    "message": (draw_message, "#FF8A5B", "#D63A55"),
    "key": (draw_key, "#12A39A", "#07525F"),
    "switch": (draw_switch, "#1D3A66", "#081426"),
    "shield": (draw_shield, "#22A7F0", "#1450C8"),
}


def draw_cover(name: str) -> BytesIO:
    """Return the drawing `name` as a JPEG file."""
    draw_subject, top_color, bottom_color = DRAWINGS[name]
    gradient = Image.linear_gradient("L").resize((WIDTH, HEIGHT))
    image = ImageOps.colorize(gradient, top_color, bottom_color)
    draw = Draw(image, "RGBA")
    for radius in (620, 880, 1140):
        draw.circle(CENTER, radius, "#FFFFFF0C")
    draw_subject(draw)
    output = BytesIO()
    image.save(output, "JPEG", quality=95)
    output.seek(0)
    return output


def _draw_stroke(draw: ImageDraw, points: Sequence[Point], color: str, width: int) -> None:
    """Draw a polyline with round caps and joins."""
    draw.line(points, color, width)
    for point in points:
        draw.circle(point, width / 2 - 1, color)


def _draw_warning_badge(draw: ImageDraw, center: Point, color: str, mark_color: str) -> None:
    x, y = center
    draw.circle(center, 135, color)
    _draw_stroke(draw, [(x, y - 60), (x, y + 10)], mark_color, 36)
    draw.circle((x, y + 66), 21, mark_color)


def _sample_curve(start: Point, control: Point, end: Point) -> list[Point]:
    """Return points along a quadratic Bézier curve."""
    return [
        (
            (1 - t) ** 2 * start[0] + 2 * (1 - t) * t * control[0] + t**2 * end[0],
            (1 - t) ** 2 * start[1] + 2 * (1 - t) * t * control[1] + t**2 * end[1],
        )
        for t in (step / 32 for step in range(33))
    ]
