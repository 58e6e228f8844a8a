"""The development backend and its stand-ins. Production code never imports this package."""
