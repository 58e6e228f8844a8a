"""The post editor, served as HTML under /admin."""
