"""Domain lists for the web shield: download, publication and operator overrides."""
