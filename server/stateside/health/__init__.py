"""The health check for proxies and monitoring."""
