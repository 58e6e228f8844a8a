"""Store purchases, complimentary access, and the access that they give."""
