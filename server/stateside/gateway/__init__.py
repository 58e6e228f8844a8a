"""The API that gateway agents call."""
