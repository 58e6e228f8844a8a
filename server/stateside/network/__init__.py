"""What the API can observe about a client's connection."""
