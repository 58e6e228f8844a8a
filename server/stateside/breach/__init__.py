"""The breach monitor: checks, saved results and re-checks."""
