"""The agent that keeps one gateway's peers, firewall and blocklists in step with the API."""
