"""Security alerts, kept per device until acknowledged."""
