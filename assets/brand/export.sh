#!/bin/sh
# Renders assets/images/ from the SVG marks. Requires rsvg-convert (librsvg).
set -eu
cd "$(dirname "$0")"

# Arguments: source, output name, canvas size, mark size, background color.
export_image() {
  offset=$((($3 - $4) / 2))
  rsvg-convert "$1" --output "../images/$2.png" --page-width "$3" --page-height "$3" \
    --width "$4" --height "$4" --left "$offset" --top "$offset" --background-color "$5"
}

export_image mark-white.svg icon 1024 720 "#1560E0"
# Android masks an adaptive icon to the central 66/108 of its canvas.
export_image mark-white.svg adaptive-icon 1024 496 transparent
export_image mark-white.svg monochrome-icon 1024 496 transparent
export_image mark-white.svg notification-icon 96 96 transparent
export_image mark.svg splash-icon 1024 1024 transparent
