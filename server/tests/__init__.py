"""Tests of the server. The tree mirrors the source."""
