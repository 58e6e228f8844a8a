"""The account portal, served as HTML under /portal."""
