"""The user's profile, credentials, export and deletion."""
