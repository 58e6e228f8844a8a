"""Blog posts and their covers."""
