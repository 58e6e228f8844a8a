"""Tests that stop or search every service, and so get servers of their own."""
