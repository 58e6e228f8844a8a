"""Tests on real packets, between hosts that are Linux namespaces. They need root."""
