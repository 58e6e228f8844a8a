"""The Stateside backend: API, web portal, editor and background jobs."""
