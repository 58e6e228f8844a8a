"""The registry of devices, their WireGuard keys and their tunnel addresses."""
